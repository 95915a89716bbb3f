import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { canonicalEmail } from '@campus/contract';
import { SMTPServer } from 'smtp-server';

export interface Mail {
  to: string;
  /** The whole mail, headers included. */
  raw: string;
  body: string;
}

/** A real SMTP server on loopback. A mail is here by the time the call that sent it has been answered. */
export async function startInbox() {
  const mails: Mail[] = [];
  const behaviour = { refusing: false };
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      void text(stream).then((raw) => {
        if (behaviour.refusing) return done(Object.assign(new Error('Not now'), { responseCode: 451 }));
        const body = raw.slice(raw.indexOf('\r\n\r\n') + 4);
        mails.push(...envelope.rcptTo.map(({ address }) => ({ to: address, raw, body })));
        done();
      }, done);
    },
  });
  // A killed sender resets its connection.
  server.on('error', () => {});
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const mailsTo = (email: string) => mails.filter(({ to }) => to === canonicalEmail(email));
  return {
    url: `smtp://127.0.0.1:${(server.server.address() as AddressInfo).port}`,
    mails,
    behaviour,
    mailsTo,
    /** The last code sent to an address. */
    codeFor(email: string): string {
      const code = mailsTo(email)
        .flatMap(({ body }) => body.match(/\b\d{6}\b/) ?? [])
        .at(-1);
      if (!code) throw new Error(`No code was sent to ${email}`);
      return code;
    },
    close: () => new Promise<void>((resolve) => server.close(resolve)),
  };
}

export type Inbox = Awaited<ReturnType<typeof startInbox>>;
