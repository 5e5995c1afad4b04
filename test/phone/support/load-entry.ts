import { AppRegistry } from 'react-native';

/**
 * Runs index.js and returns the component that it registers. Call it at the top
 * level of a test file: on a cold cache it can outlast a test's timeout.
 */
export function loadEntry() {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../../index');
  const [, getRootComponent] = registerComponent.mock.lastCall;
  return getRootComponent();
}
