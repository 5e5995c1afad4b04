import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { selectDisplayName } from '../../redux/selectors/sync-selectors';
import { SPACING } from '../../themes/metrics';
import { PillButton } from '../buttons/PillButton';
import { Touchable } from '../buttons/Touchable';
import { WrapRow } from '../layout/WrapRow';
import { Avatar } from '../people/Avatar';
import { OfflineChip } from '../sync/OfflineChip';
import { PendingChip } from '../sync/PendingChip';
import { ThemedText } from '../text/ThemedText';

export function GroupsHeader() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const displayName = useAppSelector(selectDisplayName);
  return (
    <View style={styles.header}>
      <WrapRow justifyContent="space-between">
        <ThemedText role="heading" variant="title">
          {t('groups.title')}
        </ThemedText>
        <WrapRow>
          <PillButton
            label={t('stats.myStats')}
            icon={ChartColumn}
            variant="secondary"
            isCompact
            onPress={() => navigation.navigate('MyStats')}
          />
          <Touchable
            aria-label={t('profile.title')}
            onPress={() => navigation.navigate('Profile')}
            style={styles.profile}
          >
            <Avatar name={displayName} tone="positive" />
          </Touchable>
        </WrapRow>
      </WrapRow>
      <WrapRow>
        <OfflineChip />
        <PendingChip />
      </WrapRow>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  profile: { alignItems: 'center', justifyContent: 'center' },
});
