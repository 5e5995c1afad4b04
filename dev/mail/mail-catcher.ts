import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo, Server } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { CaughtMail } from './inbox';

export interface MailCatcher {
  smtpUrl: string;
  inboxUrl: string;
  stop(): Promise<void>;
}

function createSmtpServer(inbox: CaughtMail[]): SMTPServer {
  return new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        for (const { address } of session.envelope.rcptTo) {
          inbox.unshift({
            id: inbox.length + 1,
            to: address,
            subject,
            text,
            receivedAt: Date.now(),
          });
        }
        callback();
      }, callback);
    },
  });
}

function createInboxServer(inbox: CaughtMail[]) {
  return createServer((request, response) => {
    const { searchParams } = new URL(request.url ?? '/', 'http://localhost');
    const recipient = searchParams.get('to');
    response.writeHead(200, {
      'Access-Control-Allow-Origin': '*',
      'Content-Type': 'application/json',
    });
    response.end(
      JSON.stringify(
        inbox.filter(({ to }) => !recipient || to === recipient),
        null,
        2,
      ),
    );
  });
}

async function waitForPort(server: Server): Promise<number> {
  await once(server, 'listening');
  return (server.address() as AddressInfo).port;
}

/** Accepts all mail over SMTP, delivers none, and lists it as JSON at `inboxUrl`. */
export async function startMailCatcher(host: string): Promise<MailCatcher> {
  const inbox: CaughtMail[] = [];
  const smtpServer = createSmtpServer(inbox);
  smtpServer.on('error', error =>
    console.warn(`Mail catcher: ${error.message}`),
  );
  const inboxServer = createInboxServer(inbox);
  const smtpPort = await waitForPort(smtpServer.listen(0, host));
  const inboxPort = await waitForPort(inboxServer.listen(0, host));
  return {
    smtpUrl: `smtp://${host}:${smtpPort}`,
    inboxUrl: `http://${host}:${inboxPort}/`,
    async stop() {
      inboxServer.close();
      inboxServer.closeAllConnections();
      await new Promise<void>(resolve => smtpServer.close(() => resolve()));
    },
  };
}
