import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/buttons/ActionButton';
import { ButtonRow } from '../../components/buttons/ButtonRow';
import { PillButton } from '../../components/buttons/PillButton';
import { ImHereButton } from '../../components/capture/ImHereButton';
import { PromptStatus } from '../../components/capture/PromptStatus';
import { Footer } from '../../components/layout/Footer';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { WrapRow } from '../../components/layout/WrapRow';
import { SettingsButton } from '../../components/notices/SettingsButton';
import { UnsyncedChip } from '../../components/sync/UnsyncedChip';
import { ThemedText } from '../../components/text/ThemedText';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useAccount } from '../../hooks/useServices';
import { selectIsBeaconActive } from '../../redux/selectors/device-selectors';
import { selectGroup } from '../../redux/selectors/group-selectors';
import {
  selectIsRoundLive,
  selectPromptState,
} from '../../redux/selectors/prompt-selectors';
import type { LiveRound } from '../../redux/selectors/round-selectors';
import { selectSession } from '../../redux/selectors/session-selectors';
import { SPACING } from '../../themes/metrics';

interface AttendeePromptScreenProps {
  round: LiveRound;
  onDismiss(): void;
}

export function AttendeePromptScreen({
  round,
  onDismiss,
}: AttendeePromptScreenProps) {
  const { groupId, sessionId } = round;
  const { t } = useTranslation();
  const { keys } = useAccount();
  const promptState = useAppSelector(state => selectPromptState(state, round));
  const isLive = useAppSelector(state => selectIsRoundLive(state, round));
  const isBeaconActive = useAppSelector(state =>
    selectIsBeaconActive(state, groupId),
  );
  const groupName = useAppSelector(state => selectGroup(state, groupId)?.name);
  const session = useAppSelector(state =>
    selectSession(state, groupId, sessionId),
  );

  return (
    <Screen>
      <ScrollBody>
        <View style={styles.header}>
          <ThemedText
            role="heading"
            variant="title"
            isCentered
            maxFontSizeMultiplier={1.1}
            style={styles.title}
          >
            {t(isLive ? 'prompt.open' : 'prompt.ended')}
          </ThemedText>
          <ThemedText isMuted isCentered>
            {[groupName, session?.title].filter(Boolean).join(' · ')}
          </ThemedText>
        </View>
        <PromptStatus
          state={promptState}
          endsAt={isLive ? round.endsAt : null}
        />
        {session && !isLive && (
          <WrapRow justifyContent="center">
            <UnsyncedChip groupOrSessionId={session.id} />
          </WrapRow>
        )}
      </ScrollBody>
      <Footer staysAboveKeyboard>
        <ButtonRow>
          {promptState === 'unauthorized' && <SettingsButton />}
          {promptState === 'otherPhone' && (
            <ActionButton
              label={t('countedPhone.confirm')}
              task={keys.claimPhone}
            />
          )}
          {promptState === 'cannotScan' && !isBeaconActive && (
            <ImHereButton groupId={groupId} />
          )}
          <PillButton
            label={t(isLive ? 'prompt.hide' : 'common.done')}
            variant={isLive ? 'secondary' : 'primary'}
            onPress={onDismiss}
          />
        </ButtonRow>
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: SPACING.xs },
  title: { maxWidth: 288 },
});
