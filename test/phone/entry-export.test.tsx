import { render, waitFor } from '@testing-library/react-native';
import { NativeModules } from 'react-native';

import {
  pressButton,
  recordSessionWithMember,
  signInAndCreateGroup,
} from './support/app-actions';
import { loadEntry } from './support/load-entry';

const { ReactNativeFs, RNShare } = NativeModules;

jest.useFakeTimers();
const PhoneApp = loadEntry();

test('a closed session reaches the share sheet through the production entry', async () => {
  render(<PhoneApp />);
  await signInAndCreateGroup();
  await recordSessionWithMember('Grace');

  await pressButton('Export session');

  await waitFor(() => expect(RNShare.open).toHaveBeenCalled());
  const [base64] = ReactNativeFs.base64ByPath.values();
  expect(atob(base64)).toMatch(/Grace,absent/i);
});
