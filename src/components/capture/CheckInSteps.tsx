import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import type { PromptState } from '../../redux/selectors/prompt-selectors';
import { RADII, SPACING } from '../../themes/metrics';

const STEPS: readonly PromptState[] = ['searching', 'relayed', 'confirmed'];

interface CheckInStepsProps {
  state: PromptState;
}

/** Decorative: the prompt's title names the current step. */
export function CheckInSteps({ state }: CheckInStepsProps) {
  const palette = usePalette();
  const currentIndex = STEPS.indexOf(state);
  return (
    currentIndex >= 0 && (
      <View style={styles.row}>
        {STEPS.map((step, index) => (
          <View
            key={step}
            style={[
              styles.step,
              {
                backgroundColor:
                  index <= currentIndex ? palette.accent : palette.border,
              },
            ]}
          />
        ))}
      </View>
    )
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.sm },
  step: { width: 40, height: 6, borderRadius: RADII.pill },
});
