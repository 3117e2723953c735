import { simpleParser } from 'mailparser';
import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';
import { until } from './until';

export const STAFF_EMAIL = 'staff@shop.test';

/** A real SMTP server on loopback. `messages` holds what it accepted, as mailparser reads it. */
export async function startMailbox(serverOptions = {}) {
  let server;
  let port = 0;
  let held: Promise<void> | undefined;

  async function receive(stream) {
    const message = await simpleParser(stream, { keepCidLinks: true, skipTextToHtml: true });
    mailbox.arrived += 1;
    await held;
    if (mailbox.refuses(message)) throw Object.assign(new Error('Refused by the mailbox'), { responseCode: 550 });
    mailbox.messages.push(message);
  }

  const mailbox = {
    /** For the server's settings. */
    env: { SMTP_URL: '', STAFF_EMAIL },
    messages: [] as any[],
    /** How many have come in, answered or not. */
    arrived: 0,
    /** Which messages get a 550. */
    refuses: (_message: any): boolean => false,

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
        closeTimeout: 1,
        ...serverOptions,
        onData: (stream, _session, done) => void receive(stream).then(() => done(), done),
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
