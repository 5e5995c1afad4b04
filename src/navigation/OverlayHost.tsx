import { useEffect, useState, type PropsWithChildren } from 'react';
import { Keyboard, Modal, StyleSheet, View } from 'react-native';
import { DialogSheet } from '../components/dialogs/DialogSheet';
import { useAppSelector } from '../hooks/useAppSelector';
import { DialogContext, type Dialog } from '../hooks/useDialog';
import { usePromptRound } from '../hooks/usePromptRound';
import { selectNeedsPrimer } from '../redux/selectors/device-selectors';
import { AttendeePromptScreen } from '../screens/capture/AttendeePromptScreen';

/**
 * Shows the attendee's prompt, or else the open dialog, above every screen. They share one
 * Modal because iOS does not present a second one while the first is open or closing.
 */
export function OverlayHost({ children }: PropsWithChildren) {
  const [dialog, setDialog] = useState<Dialog | null>(null);
  const { round, dismissRound } = usePromptRound();
  // The primer comes first, since it is what turns the radio on.
  const promptRound = useAppSelector(selectNeedsPrimer) ? null : round;
  const isOpen = promptRound !== null || dialog !== null;
  // A slow confirmation must not close a dialog that was opened after it.
  const closeDialog = () =>
    setDialog(current => (current === dialog ? null : current));

  useEffect(() => {
    if (isOpen) {
      Keyboard.dismiss();
    }
  }, [isOpen]);

  return (
    <DialogContext value={setDialog}>
      <View aria-hidden={isOpen} collapsable={false} style={styles.screens}>
        {children}
      </View>
      <Modal
        visible={isOpen}
        transparent
        statusBarTranslucent
        navigationBarTranslucent
        animationType="fade"
        onRequestClose={promptRound ? dismissRound : closeDialog}
      >
        {promptRound ? (
          <AttendeePromptScreen round={promptRound} onDismiss={dismissRound} />
        ) : (
          dialog && <DialogSheet dialog={dialog} onClose={closeDialog} />
        )}
      </Modal>
    </DialogContext>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
