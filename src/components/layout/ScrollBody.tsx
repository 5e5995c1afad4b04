import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '../../themes/metrics';

interface ScrollBodyProps extends PropsWithChildren {
  isCentered?: boolean;
}

export function ScrollBody({ isCentered = false, children }: ScrollBodyProps) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, isCentered && styles.centered]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.lg, padding: SPACING.lg },
  centered: { justifyContent: 'center' },
});
