import Radio from 'lucide-react-native/icons/radio';
import { useTranslation } from 'react-i18next';
import { useCaptureButton } from '../../hooks/useCaptureButton';
import { useAccount } from '../../hooks/useServices';
import type { GroupParams } from '../../types/navigation';
import { PillButton } from '../buttons/PillButton';

export function CountNowButton({ groupId }: GroupParams) {
  const { t } = useTranslation();
  const { capture } = useAccount();
  const buttonProps = useCaptureButton({
    groupId,
    startLabel: t('sessions.countNow'),
    startRound: () => capture.countNow(groupId),
  });
  return <PillButton {...buttonProps} icon={Radio} />;
}
