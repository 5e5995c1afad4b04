import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Dialog } from '../../hooks/useDialog';
import { MenuRow } from '../buttons/MenuRow';
import { PillButton } from '../buttons/PillButton';
import { ConfirmSheet } from './ConfirmSheet';
import { Sheet } from './Sheet';

interface DialogSheetProps {
  dialog: Dialog;
  onClose(): void;
}

export function DialogSheet({ dialog, onClose }: DialogSheetProps) {
  const { t } = useTranslation();
  switch (dialog.type) {
    case 'confirm':
      return <ConfirmSheet dialog={dialog} onClose={onClose} />;
    case 'message':
      return (
        <Sheet title={dialog.title} message={dialog.message} onClose={onClose}>
          <PillButton
            label={t('common.ok')}
            variant="secondary"
            onPress={onClose}
          />
        </Sheet>
      );
    case 'menu':
      return (
        <Sheet title={dialog.title} onClose={onClose}>
          <View>
            {dialog.items.map(item => (
              <MenuRow
                key={item.label}
                {...item}
                onPress={() => {
                  onClose();
                  item.onPress();
                }}
              />
            ))}
          </View>
          <PillButton
            label={t('common.cancel')}
            variant="secondary"
            onPress={onClose}
          />
        </Sheet>
      );
  }
}
