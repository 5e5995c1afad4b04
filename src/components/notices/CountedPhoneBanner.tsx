import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useAccount } from '../../hooks/useServices';
import { selectIsCountedPhone } from '../../redux/selectors/device-selectors';
import { ActionButton } from '../buttons/ActionButton';
import { Banner } from '../feedback/Banner';

/** Dismissing it lasts until the next launch, since this phone still cannot check in. */
export function CountedPhoneBanner() {
  const { t } = useTranslation();
  const { keys } = useAccount();
  const isCountedPhone = useAppSelector(selectIsCountedPhone);
  const [isDismissed, setIsDismissed] = useState(false);
  if (isCountedPhone || isDismissed) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon={Smartphone}
      title={t('countedPhone.title')}
      message={t('countedPhone.message')}
      onDismiss={() => setIsDismissed(true)}
    >
      <ActionButton
        label={t('countedPhone.confirm')}
        variant="onTint"
        isCompact
        task={keys.claimPhone}
      />
    </Banner>
  );
}
