import { useEffect, useState } from 'react';
import { findSignInCode, type CaughtMail } from '../../mail/inbox';
import type { Room } from '../room';
import type { SampleClass } from '../sample-class';

const POLL_INTERVAL_MS = 1_000;

interface InboxProps {
  room: Room;
  sampleClass: SampleClass | undefined;
}

export function Inbox({ room, sampleClass }: InboxProps) {
  const [inbox, setInbox] = useState<CaughtMail[]>([]);

  useEffect(() => {
    const interval = setInterval(
      () => room.callServer('listMail').then(setInbox),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(interval);
  }, [room]);

  return (
    <section className="panel inbox" aria-label="Inbox">
      <h2>Inbox</h2>
      <div className="scroll-area">
        <p>
          Sign-in mail lands here. Add a signed-out phone, sign in with any
          address, and join Bio 101 with the code{' '}
          <code>{sampleClass?.joinCode ?? '……'}</code>.
        </p>
        {inbox.map(mail => (
          <article key={mail.id} title={mail.text}>
            <span>{mail.to}</span>
            <code>{findSignInCode(mail)}</code>
          </article>
        ))}
        <details>
          <summary>Addresses of the class</summary>
          {sampleClass?.accounts.map(({ email }) => (
            <div key={email}>{email}</div>
          ))}
        </details>
      </div>
    </section>
  );
}
