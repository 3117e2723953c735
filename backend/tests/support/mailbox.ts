import { simpleParser } from 'mailparser';
import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';
import { until } from './until';

export const STAFF_EMAIL = 'staff@shop.test';

export const smtpError = (responseCode: number) => Object.assign(new Error('Refused by the mailbox'), { responseCode });

/** A real SMTP server on loopback. `messages` holds what it accepted, as mailparser reads it. */
export async function startMailbox(serverOptions = {}) {
  let server;
  let port = 0;
  let held: Promise<void> | undefined;

  async function receive(stream, { envelope }) {
    const recipients = envelope.rcptTo.map(({ address }) => address.toLowerCase());
    const message = await simpleParser(stream, { keepCidLinks: true, skipTextToHtml: true });
    mailbox.arrived += 1;
    await held;
    const refusal = mailbox.refuses(message);
    if (refusal) throw smtpError(refusal === true ? 550 : refusal);
    mailbox.messages.push(Object.assign(message, { recipients }));
  }

  const mailbox = {
    /** For the server's settings. */
    env: { SMTP_URL: '', STAFF_EMAIL },
    messages: [] as any[],
    /** How many have come in, answered or not. */
    arrived: 0,
    /** Which messages get a 550, or the code that this gives. */
    refuses: (_message: any): boolean | number => false,

    /** Makes it slow: no message gets an answer until the returned function is called. */
    hold(): () => void {
      let release;
      held = new Promise((resolve) => (release = resolve));
      return release;
    },

    /** Waits for a message whose subject or text holds `text`. */
    waitFor: (text: string) =>
      until(
        () => mailbox.messages.find((message) => `${message.subject}\n${message.text}`.includes(text)),
        `an e-mail with "${text}"`,
      ),

    /** Listens again, on the same port, after `stop`. */
    async start() {
      server = new SMTPServer({
        authOptional: true,
        disabledCommands: ['STARTTLS'],
        disableReverseLookup: true,
        logger: false,
        closeTimeout: 1,
        ...serverOptions,
        onData: (stream, session, done) => void receive(stream, session).then(() => done(), done),
      });
      // A sender that is killed resets its connection.
      server.on('error', () => undefined);
      await once(server.listen(port, '127.0.0.1'), 'listening');
      port = server.server.address().port;
      mailbox.env.SMTP_URL = `smtp://127.0.0.1:${port}`;
    },

    /** Goes down: connections are closed, and new ones refused. */
    async stop() {
      const closing = server;
      server = undefined;
      if (closing) await new Promise((resolve) => closing.close(resolve));
    },
  };
  await mailbox.start();
  return mailbox;
}
