import { randomUUID } from 'node:crypto';
import { expect, test } from './support/fixtures';
import { ANA } from './support/people';

test('acceptance 1: a freshly signed-in user is offered "Create group" and "Join with code"', async ({
  room,
}) => {
  const email = `${randomUUID()}@rollwave.test`;
  const phone = await room.addSignedOutPhone({ permission: 'undetermined' });

  await phone.requestSignInCode(email);
  await phone.getField('Sign-in code').fill(await room.fetchSignInCode(email));
  await phone.getField('Display name').fill('Zoë Müller');
  await phone.tapButton('Continue');
  await expect(phone.getHeading('Let nearby phones count you')).toBeVisible();
  await phone.tapButton('Continue');

  await expect(phone.getText('No groups yet')).toBeVisible();
  await expect(phone.getButton('Create group')).toBeVisible();
  await expect(phone.getButton('Join with code')).toBeVisible();
});

test('an email typed in upper case with spaces signs in to the same account', async ({
  room,
}) => {
  await room.seedClass({ attendees: [ANA] });
  const { email } = room.getAccount(ANA);
  const phone = await room.addSignedOutPhone();

  await phone.requestSignInCode(` ${email.toUpperCase()} `);
  await phone.getField('Sign-in code').fill(await room.fetchSignInCode(email));

  await expect(phone.getCard('Bio 101')).toBeVisible();
});

test('a wrong code shows an inline error, and the mailed code still works', async ({
  room,
}) => {
  await room.seedAccounts([ANA]);
  const { email } = room.getAccount(ANA);
  const phone = await room.addSignedOutPhone();
  await phone.requestSignInCode(email);
  const mailedCode = await room.fetchSignInCode(email);
  const wrongCode = mailedCode === '111111' ? '222222' : '111111';

  await phone.getField('Sign-in code').fill(wrongCode);
  await expect(phone.errorText).toHaveText('That code is wrong');

  await phone.getField('Sign-in code').fill(mailedCode);
  await expect(phone.getHeading('Groups')).toBeVisible();
});

test('an unreachable server shows "Try again" and keeps the typed email', async ({
  room,
}) => {
  const email = `${randomUUID()}@rollwave.test`;
  const phone = await room.addSignedOutPhone({ internet: 'offline' });

  await phone.getField('Email').fill(email);
  await phone.tapButton('Send code');
  await expect(phone.errorText).toContainText('needs an internet connection');
  await expect(phone.getField('Email')).toHaveValue(email);

  await phone.system.setInternet('online');
  await phone.tapButton('Try again');
  await expect(phone.getHeading('Check your email')).toBeVisible();
});

test('a passkey added in Profile signs the account in again', async ({
  page,
  room,
}) => {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('WebAuthn.enable');
  await devTools.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
  await room.seedClass({ attendees: [ANA] });
  const phone = await room.addPhone(ANA);
  await phone.tapButton('Profile');
  await phone.tapButton('Add a passkey');
  await expect(phone.getText('Passkey added')).toBeVisible();
  await phone.tapButton('Sign out');
  await phone.confirmDialog('Sign out?', 'Sign out');

  await phone.tapButton('Sign in with a passkey');

  await expect(phone.getCard('Bio 101')).toBeVisible();
});
