import { render, screen } from '@testing-library/react-native';
import { NativeModules } from 'react-native';

import { loadEntry } from './support/load-entry';

global.__DEV__ = false;
const PhoneApp = loadEntry();

test('a release build without Firebase settings says so', async () => {
  render(<PhoneApp />);

  expect(
    await screen.findByText('This build has no Firebase settings'),
  ).toBeOnTheScreen();
  expect(NativeModules.RNBootSplash.hide).toHaveBeenCalled();
});
