import { memo, useEffect, useState } from 'react';
import { Animated, Easing, StyleSheet } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { RADII } from '../../themes/metrics';

const SPREAD_MS = 1_800;
const PAUSE_MS = 600;

interface WavesProps {
  /** The scale that each wave reaches as it fades out. */
  endScales: readonly number[];
}

/** Rings that spread from the edge of a square parent, on the native animation thread. */
export const Waves = memo(function WavesView({ endScales }: WavesProps) {
  const palette = usePalette();
  const isMotionReduced = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (isMotionReduced) {
      return;
    }
    const animation = Animated.loop(
      Animated.sequence([
        Animated.timing(progress, {
          toValue: 1,
          duration: SPREAD_MS,
          easing: Easing.out(Easing.quad),
          isInteraction: false,
          useNativeDriver: true,
        }),
        Animated.delay(PAUSE_MS),
      ]),
    );
    animation.start();
    return () => animation.reset();
  }, [isMotionReduced, progress]);

  const opacity = progress.interpolate({
    inputRange: [0, 0.1, 1],
    outputRange: [0, 0.6, 0],
  });

  return endScales.map(endScale => (
    <Animated.View
      key={endScale}
      style={[
        StyleSheet.absoluteFill,
        styles.wave,
        {
          opacity,
          borderColor: palette.accent,
          transform: [
            {
              scale: progress.interpolate({
                inputRange: [0, 1],
                outputRange: [1, endScale],
              }),
            },
          ],
        },
      ]}
    />
  ));
});

const styles = StyleSheet.create({
  wave: { borderRadius: RADII.pill, borderWidth: 2, pointerEvents: 'none' },
});
