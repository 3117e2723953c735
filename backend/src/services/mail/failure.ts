import type { QueuedMail } from '../../db/mail';
import { codeOf, messageOf } from '../../http-error';

/** What nodemailer adds to an error. */
export interface SmtpError {
  command?: string;
  response?: string;
  responseCode?: number;
  recipient?: string;
  rejectedErrors?: SmtpError[];
}

export interface MailFailure {
  /** For the log. */
  code: string;
  /** For the admin page only, since the mail server's words can quote a shopper's address. */
  answer: string;
  /** Who has the e-mail all the same, from this attempt or an earlier one. */
  deliveredTo: string[];
  /**
   * What waits before the next attempt: every e-mail, those for the same addresses, or this one alone.
   * Null if another attempt is of no use.
   */
  delays: 'queue' | 'addresses' | 'message' | null;
}

/** Faults of the mail server or the way to it, which the next message would meet too. */
const OUTAGE = /^E(CONNECTION|SOCKET|TIMEDOUT|DNS|TLS|AUTH|NOAUTH|PROTOCOL|PROXY)$/;

const saysLater = ({ responseCode = 0 }: SmtpError) => responseCode >= 400 && responseCode < 500;

export const deliveredEarlier = (mail: QueuedMail) => JSON.parse(mail.delivered_to) as string[];

/** An attempt that failed as a whole. */
export function wholeFailure(mail: QueuedMail, error: unknown): MailFailure {
  const smtp = error as SmtpError;
  const isOutage = OUTAGE.test(codeOf(error)) || saysLater(smtp) || smtp.command === 'MAIL FROM';
  return {
    code: String(smtp.responseCode ?? (codeOf(error) || 'error')),
    answer: messageOf(error),
    deliveredTo: deliveredEarlier(mail),
    delays: isOutage ? 'queue' : 'message',
  };
}

function delayFor(mail: QueuedMail, refusals: SmtpError[], deliveredTo: string[]): MailFailure['delays'] {
  const isTemporary = refusals.some(saysLater);
  if (mail.kind === 'revision') return isTemporary ? 'message' : null;
  if (deliveredTo.length > 0) return isTemporary ? 'addresses' : null;
  // An e-mail that none of the staff has is never given up.
  return 'queue';
}

/** An attempt at which the mail server refused some addresses, or all. */
export const addressFailure = (mail: QueuedMail, refusals: SmtpError[], deliveredTo: string[]): MailFailure => ({
  code: refusals.map(({ responseCode }) => responseCode).join(', '),
  answer: refusals.map(({ recipient, response }) => `${recipient}: ${response}`).join('\n'),
  deliveredTo,
  delays: delayFor(mail, refusals, deliveredTo),
});
