// The client of the mail catcher's HTTP listing. Runs in Node and in a browser.

export interface CaughtMail {
  id: number;
  to: string;
  subject: string;
  text: string;
  receivedAt: number;
}

/** Newest first; only the mail addressed to `recipient`, if given. */
export async function listMail(
  inboxUrl: string,
  recipient?: string,
): Promise<CaughtMail[]> {
  const query = recipient ? `?to=${encodeURIComponent(recipient)}` : '';
  const response = await fetch(inboxUrl + query);
  return (await response.json()) as CaughtMail[];
}

export function findSignInCode(
  mail: Pick<CaughtMail, 'text'>,
): string | undefined {
  return mail.text.match(/\b\d{6}\b/)?.[0];
}

/** The mail has arrived by the time that `requestCode` replies. */
export async function fetchSignInCode(
  inboxUrl: string,
  email: string,
): Promise<string> {
  const [latest] = await listMail(inboxUrl, email);
  const code = latest && findSignInCode(latest);
  if (!code) {
    throw new Error(`The inbox has no sign-in code for ${email}`);
  }
  return code;
}
