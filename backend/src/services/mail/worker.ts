import type { Connection } from '../../db/connection';
import { mailTable, type QueuedMail } from '../../db/mail';
import { messageOf } from '../../http-error';
import { wholeFailure, type MailFailure } from './failure';

export interface MailSender {
  /** `gone` if what the message is about has been deleted. */
  deliver(mail: QueuedMail): Promise<'sent' | 'gone' | MailFailure>;
  close(): void;
}

const FIRST_DELAY_MS = 1000;
const LONGEST_MESSAGE_DELAY_MS = 15 * 60_000;
const LONGEST_OUTAGE_DELAY_MS = 60_000;

export const delayAfter = (failures: number, longestMs: number) =>
  Math.min(FIRST_DELAY_MS * 2 ** (failures - 1), longestMs);

/** Sends the queued e-mails one at a time; `failure.ts` decides which are tried again. All its state is in the `mail` table. */
export class MailWorker {
  private readonly table: ReturnType<typeof mailTable>;
  private mailSender: MailSender | null = null;
  private running: Promise<void> | null = null;
  private rest: { end: () => void; idle: boolean } | null = null;
  private outages = 0;

  constructor(
    private readonly db: Connection,
    private readonly log: (line: string) => void,
  ) {
    this.table = mailTable(db);
  }

  /** How many e-mails are waiting or have failed. */
  unsent(): number {
    return this.table.unsent();
  }

  start(mailSender: MailSender): void {
    this.mailSender = mailSender;
    this.running = this.work(mailSender);
  }

  /** Says that an e-mail has been queued. It does not cut short the wait for a mail server that is down. */
  wake(): void {
    if (this.rest?.idle) this.rest.end();
  }

  /** Tries one unsent e-mail again now, or all of them. False if there is no such e-mail to try. */
  retry(id?: string): boolean {
    const found = this.table.hasten(new Date().toISOString(), id) > 0;
    this.outages = 0;
    this.rest?.end();
    return found || id === undefined;
  }

  /** False if there is no such unsent e-mail. */
  cancel(id: string): boolean {
    return this.table.remove(id) > 0;
  }

  /** Lets the e-mail in hand finish, so that it is not sent twice. */
  async stop(): Promise<void> {
    const { mailSender } = this;
    this.mailSender = null;
    this.rest?.end();
    await this.running;
    mailSender?.close();
  }

  private async work(mailSender: MailSender): Promise<void> {
    // A restart often follows mended mail settings, so nothing waits out its delay.
    await this.db.commit(() => this.table.hasten(new Date().toISOString())).catch(() => undefined);
    while (this.mailSender === mailSender) {
      const mail = this.table.earliest();
      const wait = mail ? Date.parse(mail.next_attempt_at) - Date.now() : LONGEST_MESSAGE_DELAY_MS;
      // No delay is longer than the longest, unless the clock has been set back.
      if (mail && (wait <= 0 || wait > LONGEST_MESSAGE_DELAY_MS)) await this.attempt(mailSender, mail);
      else await this.pause(wait, true);
    }
  }

  private async attempt(mailSender: MailSender, mail: QueuedMail): Promise<void> {
    const outcome = await mailSender.deliver(mail).catch((error: unknown) => wholeFailure(mail, error));
    if (typeof outcome === 'object') return this.backOff(mail, outcome);
    this.outages = 0;
    await this.record(() => (outcome === 'sent' ? this.table.markSent(mail.id) : this.table.remove(mail.id)));
  }

  private async backOff(mail: QueuedMail, { code, answer, deliveredTo, delays }: MailFailure): Promise<void> {
    this.log(`E-mail ${mail.id} was not sent (${code}). ${delays ? 'It will be tried again.' : 'See the Mail page.'}`);
    const next = delays && new Date(Date.now() + delayAfter(mail.attempts + 1, LONGEST_MESSAGE_DELAY_MS)).toISOString();
    await this.record(() => {
      this.table.markFailed(mail.id, answer.slice(0, 500), next, deliveredTo);
      if (next && delays === 'addresses') this.table.postpone(deliveredTo, next);
    });
    if (delays === 'queue') await this.pause(delayAfter(++this.outages, LONGEST_OUTAGE_DELAY_MS), false);
    else this.outages = 0;
  }

  /** On a full disk it waits for room: going on would send the same e-mail over and over. */
  private async record(write: () => unknown): Promise<void> {
    for (let failures = 1; ; failures++) {
      try {
        await this.db.commit(write);
        return;
      } catch (error) {
        this.log(`The mail queue cannot be written: ${messageOf(error)}`);
        if (!this.mailSender) return;
        await this.pause(delayAfter(failures, LONGEST_OUTAGE_DELAY_MS), false);
      }
    }
  }

  private pause(ms: number, idle: boolean): Promise<void> {
    if (!this.mailSender) return Promise.resolve();
    return new Promise((resolve) => {
      const end = () => {
        clearTimeout(timer);
        this.rest = null;
        resolve();
      };
      const timer = setTimeout(end, ms);
      this.rest = { end, idle };
    });
  }
}
