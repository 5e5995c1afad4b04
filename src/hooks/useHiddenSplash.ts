import { useEffect } from 'react';
import { useDevice } from './useDevice';

/** Hides the splash screen once the calling screen has rendered. */
export function useHiddenSplash(): void {
  const device = useDevice();
  useEffect(() => {
    device.hideSplash();
  }, [device]);
}
