import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useDialog, type ConfirmDialog } from '../../hooks/useDialog';
import { PillButton } from '../buttons/PillButton';
import { ErrorText } from '../feedback/ErrorText';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  dialog: ConfirmDialog;
  onClose(): void;
}

export function ConfirmSheet({ dialog, onClose }: ConfirmSheetProps) {
  const { t } = useTranslation();
  const showDialog = useDialog();
  // Showing the dialog again also reports a failure that comes after the user has closed it.
  const { runTask, isPending } = useAction(failure =>
    showDialog({ ...dialog, failure }),
  );

  async function confirmAndClose() {
    await dialog.onConfirm();
    onClose();
  }

  return (
    <Sheet title={dialog.title} message={dialog.message} onClose={onClose}>
      {dialog.failure && !isPending && (
        <ErrorText message={t(`failure.${dialog.failure}`)} />
      )}
      <PillButton
        label={dialog.confirmLabel}
        variant={dialog.isDestructive ? 'danger' : 'primary'}
        isLoading={isPending}
        onPress={() => runTask(confirmAndClose)}
      />
      <PillButton
        label={dialog.cancelLabel ?? t('common.cancel')}
        variant="secondary"
        isDisabled={isPending}
        onPress={onClose}
      />
    </Sheet>
  );
}
