import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../themes/metrics';
import { ErrorText } from '../feedback/ErrorText';
import { ThemedText } from '../text/ThemedText';

interface LabeledFieldProps extends PropsWithChildren {
  label: string;
  errorMessage?: string | null;
}

/** The visible label is hidden from screen readers, since the control carries the same name. */
export function LabeledField({
  label,
  errorMessage,
  children,
}: LabeledFieldProps) {
  return (
    <View style={styles.field}>
      <ThemedText aria-hidden variant="smallLabel">
        {label}
      </ThemedText>
      {children}
      <ErrorText message={errorMessage} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
});
