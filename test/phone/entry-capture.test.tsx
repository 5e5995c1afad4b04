import { render, screen, waitFor } from '@testing-library/react-native';
import { NativeModules } from 'react-native';

import { pressButton, signInAndCreateGroup } from './support/app-actions';
import { loadEntry } from './support/load-entry';

const { BlePlx, ReactNativeKCKeepAwake, RollwaveAdvertiser } = NativeModules;
jest.useFakeTimers();
const PhoneApp = loadEntry();

test('"Count now" reaches the native modules through the production entry', async () => {
  render(<PhoneApp />);
  await signInAndCreateGroup();

  await pressButton(/^Sessions/);
  await pressButton('Count now');

  expect(await screen.findByText('End now')).toBeOnTheScreen();
  await waitFor(() => {
    expect(RollwaveAdvertiser.startAdvertising).toHaveBeenCalled();
    expect(BlePlx.startDeviceScan).toHaveBeenCalled();
    expect(ReactNativeKCKeepAwake.activate).toHaveBeenCalled();
  });
});
