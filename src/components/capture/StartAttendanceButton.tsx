import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useCaptureButton } from '../../hooks/useCaptureButton';
import { useAccount } from '../../hooks/useServices';
import type { SessionParams } from '../../types/navigation';
import { RoundButton } from '../buttons/RoundButton';

export const StartAttendanceButton = memo(function StartAttendanceButtonView({
  groupId,
  sessionId,
}: SessionParams) {
  const { t } = useTranslation();
  const { capture } = useAccount();
  const buttonProps = useCaptureButton({
    groupId,
    sessionId,
    startLabel: t('session.start'),
    async startRound() {
      await capture.startCapture(groupId, sessionId);
      return sessionId;
    },
  });
  return <RoundButton {...buttonProps} />;
});
