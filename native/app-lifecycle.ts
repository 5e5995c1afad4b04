import { AppState, type AppStateStatus } from 'react-native';

import type { AppLifecycle } from '../src/device/app-lifecycle';
import { createObservableValue } from './observable-value';

// iOS reports `inactive` under Control Center and system prompts, where the
// radio and timers keep running.
function isForegroundStatus(status: AppStateStatus): boolean {
  return status !== 'background';
}

export function createAppLifecycle(): AppLifecycle {
  const isForeground = createObservableValue(
    isForegroundStatus(AppState.currentState),
  );
  AppState.addEventListener('change', status =>
    isForeground.setValue(isForegroundStatus(status)),
  );

  return {
    isForeground: isForeground.getValue,
    onChange: isForeground.onChange,
  };
}
