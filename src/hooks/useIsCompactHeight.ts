import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 660;

/** True on a short screen, or when large text leaves as few lines as one. */
export function useIsCompactHeight(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_REGULAR_HEIGHT;
}
