import { render, screen } from '@testing-library/react-native';

import {
  pressButton,
  recordSessionWithMember,
  signInAndCreateGroup,
} from './support/app-actions';
import { loadEntry } from './support/load-entry';

jest.useFakeTimers();
const PhoneApp = loadEntry();

test("an admin's screens render with native components and log no error", async () => {
  const logError = jest.spyOn(console, 'error');
  render(<PhoneApp />);
  await signInAndCreateGroup();

  await recordSessionWithMember('Grace');
  await pressButton('Back');
  await pressButton(/^Stats/);
  await pressButton(/^Sessions/);
  await pressButton('New session');
  await pressButton('Back');
  await pressButton('Back');
  await pressButton('My stats');
  await pressButton('Back');
  await pressButton('Profile');

  expect(await screen.findByText('Add a passkey')).toBeOnTheScreen();
  expect(logError).not.toHaveBeenCalled();
});
