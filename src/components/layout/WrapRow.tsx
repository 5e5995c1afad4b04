import type { PropsWithChildren } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { SPACING } from '../../themes/metrics';

interface WrapRowProps extends PropsWithChildren {
  justifyContent?: ViewStyle['justifyContent'];
}

/** A row that wraps, so that large text and narrow screens clip nothing. */
export function WrapRow({ justifyContent, children }: WrapRowProps) {
  return <View style={[styles.row, { justifyContent }]}>{children}</View>;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
});
