import { StyleSheet, View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { SPACING } from '../../themes/metrics';
import { ErrorText } from '../feedback/ErrorText';
import { PillButton, type PillButtonProps } from './PillButton';

interface ActionButtonProps extends Omit<
  PillButtonProps,
  'isLoading' | 'onPress'
> {
  task(): unknown;
}

/** A button that shows the progress of its task, and its failure underneath. */
export function ActionButton({ task, ...buttonProps }: ActionButtonProps) {
  const { runTask, isPending, errorMessage } = useAction();
  return (
    <View style={styles.container}>
      <PillButton
        {...buttonProps}
        isLoading={isPending}
        onPress={() => runTask(task)}
      />
      <ErrorText message={errorMessage} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm, maxWidth: '100%' },
});
