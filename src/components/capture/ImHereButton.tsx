import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import Hand from 'lucide-react-native/icons/hand';
import Radio from 'lucide-react-native/icons/radio';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useAccount } from '../../hooks/useServices';
import { selectIsBeaconActive } from '../../redux/selectors/device-selectors';
import { selectRadioProblem } from '../../redux/selectors/prompt-selectors';
import type { GroupParams } from '../../types/navigation';
import { ActionButton } from '../buttons/ActionButton';
import { Banner } from '../feedback/Banner';

/** The manual check-in of a phone that cannot scan, replaced by its progress once tapped. */
export function ImHereButton({ groupId }: GroupParams) {
  const { t } = useTranslation();
  const { capture } = useAccount();
  const isActive = useAppSelector(state =>
    selectIsBeaconActive(state, groupId),
  );
  const problem = useAppSelector(selectRadioProblem) ?? 'cannotScan';

  if (!isActive) {
    return (
      <ActionButton
        label={t('prompt.imHere')}
        icon={Hand}
        task={() => capture.announcePresence(groupId)}
      />
    );
  }
  const message = t(`promptState.${problem}.message`);
  return problem === 'cannotScan' ? (
    <Banner
      tone="positive"
      icon={Radio}
      title={t('prompt.beaconActive')}
      message={message}
    />
  ) : (
    <Banner
      tone="warning"
      icon={BluetoothOff}
      title={t(`promptState.${problem}.title`)}
      message={message}
    />
  );
}
