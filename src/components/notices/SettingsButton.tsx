import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/useServices';
import { ActionButton } from '../buttons/ActionButton';
import type { PillButtonProps } from '../buttons/PillButton';

export function SettingsButton(
  buttonProps: Pick<PillButtonProps, 'variant' | 'isCompact'>,
) {
  const { t } = useTranslation();
  const { permissions } = useAccount();
  return (
    <ActionButton
      {...buttonProps}
      label={t('permissions.openSettings')}
      task={permissions.openSettings}
    />
  );
}
