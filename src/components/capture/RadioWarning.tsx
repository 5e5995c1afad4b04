import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectRadioProblem } from '../../redux/selectors/prompt-selectors';
import { Banner } from '../feedback/Banner';
import { SettingsButton } from '../notices/SettingsButton';

export function RadioWarning() {
  const { t } = useTranslation();
  const problem = useAppSelector(selectRadioProblem);
  useAnnouncement(problem && t(`radioWarning.${problem}.title`));
  return (
    problem && (
      <Banner
        tone="warning"
        icon={BluetoothOff}
        title={t(`radioWarning.${problem}.title`)}
        message={t(`radioWarning.${problem}.message`)}
      >
        {problem === 'unauthorized' && (
          <SettingsButton variant="onTint" isCompact />
        )}
      </Banner>
    )
  );
}
