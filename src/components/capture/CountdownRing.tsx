import { memo, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { CAPTURE_WINDOW_MS } from '../../domain/limits';
import { useIsCompactHeight } from '../../hooks/useIsCompactHeight';
import { usePalette } from '../../hooks/usePalette';
import { useSecondsLeft } from '../../hooks/useSecondsLeft';
import { RADII, SPACING } from '../../themes/metrics';
import { ThemedText } from '../text/ThemedText';
import { Pulse } from './Pulse';

const DIAMETER = 232;
const COMPACT_DIAMETER = 184;

// Five sixths of a circle of radius 47 in a 100 × 100 view box, open at the bottom.
const ARC_PATH = 'M26.5 90.7A47 47 0 1 1 73.5 90.7';
const ARC_LENGTH = (5 / 6) * 2 * Math.PI * 47;
const ARC_PROPS = {
  d: ARC_PATH,
  fill: 'none',
  strokeWidth: 5,
  strokeLinecap: 'round',
} as const;

interface CountdownProps {
  /** In server time. */
  endsAt: number;
}

interface CountdownRingProps extends PropsWithChildren, CountdownProps {
  isSearching: boolean;
  /** The colour of the disc behind `children`. */
  fillColor: string;
}

export function CountdownRing({
  endsAt,
  isSearching,
  fillColor,
  children,
}: CountdownRingProps) {
  const diameter = useIsCompactHeight() ? COMPACT_DIAMETER : DIAMETER;
  return (
    <View style={[styles.ring, { width: diameter, height: diameter }]}>
      <View style={styles.center}>
        {isSearching && <Pulse />}
        <View style={[styles.disc, { backgroundColor: fillColor }]}>
          {children}
        </View>
      </View>
      <Countdown endsAt={endsAt} />
    </View>
  );
}

/** The only part that renders each second. */
const Countdown = memo(function CountdownView({ endsAt }: CountdownProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const count = useSecondsLeft(endsAt);
  const remainingLength = (ARC_LENGTH * count * 1000) / CAPTURE_WINDOW_MS;
  return (
    <>
      <Svg
        aria-hidden
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        style={StyleSheet.absoluteFill}
      >
        <Path {...ARC_PROPS} stroke={palette.tones.neutral.tint} />
        <Path
          {...ARC_PROPS}
          stroke={palette.accent}
          strokeDasharray={[remainingLength, 2 * ARC_LENGTH]}
        />
      </Svg>
      <ThemedText
        role="timer"
        aria-label={t('capture.secondsLeft', { count })}
        variant="heading"
        maxFontSizeMultiplier={1.3}
        style={styles.seconds}
      >
        {t('capture.seconds', { count })}
      </ThemedText>
    </>
  );
});

const styles = StyleSheet.create({
  ring: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: SPACING.sm,
    marginBottom: SPACING.md,
  },
  center: { width: '72%', height: '72%' },
  disc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  seconds: { position: 'absolute', top: '89.5%' },
});
