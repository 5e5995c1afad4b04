import { configure, fireEvent, screen } from '@testing-library/react-native';
import { NativeModules } from 'react-native';

import { ADMIN, installMockServer } from './mock-server';

// Fake milliseconds. Starting a capture waits up to 2 s for the server.
configure({ asyncUtilTimeout: 5000 });

export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function signInAndCreateGroup() {
  const { RNPermissions } = NativeModules;
  RNPermissions.request.mockImplementation(async () => {
    RNPermissions.check.mockResolvedValue('granted');
    return 'granted';
  });
  installMockServer();

  await fillField('Email', ADMIN.email);
  await pressButton('Send code');
  await fillField('Sign-in code', '123456');
  await pressButton('Continue');
  await pressButton('Create group');
  await fillField('Group name', 'Bio 101');
  await pressButton('Save');
}

/** Starts on the Members tab and ends on the closed session's screen. */
export async function recordSessionWithMember(memberName: string) {
  await pressButton('Add member');
  await fillField('Name', memberName);
  await pressButton('Save');
  await pressButton(/^Sessions/);
  await pressButton('Count now');
  await pressButton('End now');
  await screen.findByText('Export session');
}
