import { StyleSheet, View } from 'react-native';
import type { Tally } from '../../domain/attendance/statistics';
import { usePalette } from '../../hooks/usePalette';
import { RADII } from '../../themes/metrics';

export function RateBar({ rate }: Pick<Tally, 'rate'>) {
  const palette = usePalette();
  return (
    <View style={[styles.bar, { backgroundColor: palette.border }]}>
      <View
        style={[
          styles.bar,
          { width: `${rate ?? 0}%`, backgroundColor: palette.accent },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: RADII.pill },
});
