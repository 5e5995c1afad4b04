import { EMULATOR_HOST } from '../../../dev/emulators/address';
import { listMail } from '../../../dev/mail/inbox';
import { startMailCatcher } from '../../../dev/mail/mail-catcher';
import { createSmtpMailer } from '../../../functions/src/mailer';

const MAIL = {
  to: 'zoe@rollwave.test',
  subject: 'Grüße',
  text: 'Hello, Zoë\n',
};

let mailCatcher;
let mailer;

beforeEach(async () => {
  mailCatcher = await startMailCatcher(EMULATOR_HOST);
  mailer = createSmtpMailer(mailCatcher.smtpUrl, 'sign-in@rollwave.test');
});

afterEach(() => mailCatcher.stop());

test('mail arrives over SMTP intact', async () => {
  await mailer.sendMail(MAIL);

  expect(await listMail(mailCatcher.inboxUrl)).toMatchObject([MAIL]);
});

test("the inbox lists one recipient's mail, newest first", async () => {
  await mailer.sendMail({ ...MAIL, subject: 'First' });
  await mailer.sendMail({ ...MAIL, to: 'ben@rollwave.test' });
  await mailer.sendMail({ ...MAIL, subject: 'Second' });

  expect(await listMail(mailCatcher.inboxUrl, MAIL.to)).toMatchObject([
    { subject: 'Second' },
    { subject: 'First' },
  ]);
});
