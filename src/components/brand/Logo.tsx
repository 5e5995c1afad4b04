import Svg, { G, Path } from 'react-native-svg';
import { usePalette } from '../../hooks/usePalette';

interface LogoProps {
  size: number;
  color?: string;
}

/** The paths of assets/logo.svg, which Metro cannot import. */
export function Logo({ size, color }: LogoProps) {
  const palette = usePalette();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
      <G
        fill="none"
        stroke={color ?? palette.accent}
        strokeWidth={6}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path strokeWidth={8} d="M34.5 49l9.5 9.5 17-20" />
        <Path d="M25.5 29.7a29 29 0 0 0 0 36.6M70.5 29.7a29 29 0 0 1 0 36.6" />
        <Path d="M15.4 21.5a42 42 0 0 0 0 53M80.6 21.5a42 42 0 0 1 0 53" />
      </G>
    </Svg>
  );
}
