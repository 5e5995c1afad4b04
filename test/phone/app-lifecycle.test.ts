import { AppState } from 'react-native';

import { createAppLifecycle } from '../../native/app-lifecycle';

test.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
])('in app state %s, isForeground is %s', (appState, expected) => {
  const lifecycle = createAppLifecycle();
  const [, emitAppState] = jest.mocked(AppState.addEventListener).mock.lastCall;

  emitAppState(appState);

  expect(lifecycle.isForeground()).toBe(expected);
});
