import { memo, useEffect, useState } from 'react';
import { Animated, Easing, StyleSheet } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { RADII } from '../../themes/metrics';

const SPREAD_MS = 1_200;
const PAUSE_MS = 800;
const END_SCALE = 1.24;
// An endless animation that counted as an interaction would keep lists from rendering rows.
const DRIVER_OPTIONS = { useNativeDriver: true, isInteraction: false };

/** A disc that spreads from its square parent and fades, on the native animation thread. */
export const Pulse = memo(function PulseView() {
  const palette = usePalette();
  const isMotionReduced = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (isMotionReduced) {
      return;
    }
    const spread = Animated.timing(progress, {
      toValue: 1,
      duration: SPREAD_MS,
      easing: Easing.out(Easing.quad),
      ...DRIVER_OPTIONS,
    });
    const reset = Animated.timing(progress, {
      toValue: 0,
      duration: 0,
      delay: PAUSE_MS,
      ...DRIVER_OPTIONS,
    });
    const animation = Animated.loop(Animated.sequence([spread, reset]));
    animation.start();
    return () => animation.reset();
  }, [isMotionReduced, progress]);

  const opacity = progress.interpolate({
    inputRange: [0, 0.1, 1],
    outputRange: [0, 0.6, 0],
  });
  const scale = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [1, END_SCALE],
  });

  return (
    <Animated.View
      style={[
        StyleSheet.absoluteFill,
        styles.disc,
        { opacity, backgroundColor: palette.accent, transform: [{ scale }] },
      ]}
    />
  );
});

const styles = StyleSheet.create({
  disc: { borderRadius: RADII.pill },
});
