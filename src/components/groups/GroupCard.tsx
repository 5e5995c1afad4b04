import Calendar from 'lucide-react-native/icons/calendar';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import type { GroupSummary } from '../../redux/selectors/group-selectors';
import { selectNeedsManualCheckIn } from '../../redux/selectors/prompt-selectors';
import { SPACING } from '../../themes/metrics';
import { ImHereButton } from '../capture/ImHereButton';
import { LinkCard } from '../layout/LinkCard';
import { WrapRow } from '../layout/WrapRow';
import { IconCaption } from '../text/IconCaption';
import { ThemedText } from '../text/ThemedText';
import { ROLE_TONES, RoleChip } from './RoleChip';

export const GroupCard = memo(function GroupCardView({
  group,
  role,
  nextSession,
}: GroupSummary) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { formatDateTime } = useTimeFormat();
  const needsManualCheckIn = useAppSelector(state =>
    selectNeedsManualCheckIn(state, group.id),
  );
  return (
    <View style={styles.container}>
      <LinkCard
        tone={ROLE_TONES[role]}
        onPress={() => navigation.navigate('Group', { groupId: group.id })}
      >
        <WrapRow>
          <ThemedText variant="heading">{group.name}</ThemedText>
          <RoleChip memberRole={role} />
        </WrapRow>
        <ThemedText variant="caption" isMuted={!nextSession} numberOfLines={2}>
          {nextSession
            ? t('groups.nextSession', { title: nextSession.title })
            : t('groups.noNextSession')}
        </ThemedText>
        {nextSession && (
          <IconCaption
            icon={Calendar}
            text={formatDateTime(nextSession.scheduledAt, nextSession.timeZone)}
          />
        )}
      </LinkCard>
      {needsManualCheckIn && <ImHereButton groupId={group.id} />}
    </View>
  );
});

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
});
