import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CONTROL_HEIGHT, MIN_TARGET_SIZE, SPACING } from '../../themes/metrics';
import { IconButton } from '../buttons/IconButton';
import { OfflineChip } from '../sync/OfflineChip';
import { RefusedChanges } from '../sync/RefusedChanges';
import { ThemedText } from '../text/ThemedText';

interface ScreenHeaderProps {
  title: string;
  menu?: { label: string; onPress(): void };
}

export function ScreenHeader({ title, menu }: ScreenHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <View style={styles.header}>
        <IconButton
          label={t('common.back')}
          icon={ArrowLeft}
          onPress={navigation.goBack}
        />
        <View style={styles.middle}>
          <ThemedText
            role="heading"
            variant="heading"
            isCentered
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
            style={styles.title}
          >
            {title}
          </ThemedText>
          <OfflineChip />
        </View>
        <View style={styles.menu}>
          {menu && <IconButton icon={Ellipsis} {...menu} />}
        </View>
      </View>
      <RefusedChanges />
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: CONTROL_HEIGHT,
    padding: SPACING.xs,
  },
  middle: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACING.sm,
  },
  title: { flexShrink: 1 },
  menu: { width: MIN_TARGET_SIZE },
});
