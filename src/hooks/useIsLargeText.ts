import { useWindowDimensions } from 'react-native';

const MIN_LARGE_FONT_SCALE = 1.5;

export function useIsLargeText(): boolean {
  const { fontScale } = useWindowDimensions();
  return fontScale >= MIN_LARGE_FONT_SCALE;
}
