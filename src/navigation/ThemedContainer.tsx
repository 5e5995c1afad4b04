import {
  NavigationContainer,
  type InitialState,
} from '@react-navigation/native';
import { useMemo, type PropsWithChildren } from 'react';
import { useDevice } from '../hooks/useDevice';
import { usePalette } from '../hooks/usePalette';
import { createNavigationTheme } from '../themes/navigation-theme';

interface ThemedContainerProps extends PropsWithChildren {
  initialState?: InitialState;
}

export function ThemedContainer({
  initialState,
  children,
}: ThemedContainerProps) {
  const device = useDevice();
  const palette = usePalette();
  const theme = useMemo(() => createNavigationTheme(palette), [palette]);
  return (
    <NavigationContainer
      theme={theme}
      initialState={initialState}
      onReady={() => device.hideSplash()}
    >
      {children}
    </NavigationContainer>
  );
}
