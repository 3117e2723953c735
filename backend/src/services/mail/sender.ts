import { domainToASCII } from 'node:url';
import { createTransport } from 'nodemailer';
import type { ServerConfig } from '../../config';
import type { Services } from '../index';
import { mailComposer, type MailMessage } from './compose';
import { addressFailure, deliveredEarlier, type SmtpError } from './failure';
import type { MailSender } from './worker';

/** One spelling for an address, since nodemailer may report another than it was given. */
const canonical = (address: string) => address.toLowerCase().replace(/[^@]+$/, (domain) => domainToASCII(domain));

/** As text, a shopper's address with a comma in it would be read as several. */
const mailboxes = (addresses: string[]) => addresses.map((address) => ({ name: '', address }));

/** nodemailer throws when every address is refused, but lists the refusals when only some are. */
function listRefusals(error: SmtpError) {
  if (!error.rejectedErrors) throw error;
  return { accepted: [], rejectedErrors: error.rejectedErrors };
}

export function smtpSender(services: Services, smtp: NonNullable<ServerConfig['smtp']>): MailSender {
  const compose = mailComposer(services);
  const senderDomain = domainToASCII(smtp.sender.replace(/.*@/, ''));
  const transport = createTransport({
    url: smtp.url,
    pool: true,
    maxConnections: 1,
    // The queue does the retrying, and remembers it.
    maxRequeues: 0,
    idleTimeout: 20_000,
    connectionTimeout: 20_000,
    greetingTimeout: 30_000,
    socketTimeout: 120_000,
  });

  const addressesOf = (party: MailMessage['to']) => (party === 'staff' ? smtp.staff : party);

  return {
    async deliver(mail) {
      const message = await compose(mail);
      if (!message) return 'gone';
      const earlier = deliveredEarlier(mail);
      const waiting = addressesOf(message.to).filter((address) => !earlier.includes(canonical(address)));
      if (waiting.length === 0) return 'sent';
      const sending = transport.sendMail({
        ...message,
        from: { name: 'Door Catalog', address: smtp.sender },
        to: mailboxes(waiting),
        replyTo: mailboxes(addressesOf(message.replyTo)),
        // The same on every attempt, so that a mailbox can drop the copy that a crash just after sending causes.
        messageId: `<${mail.kind}${mail.kind === 'revision' ? mail.id : ''}.${mail.record_id}@${senderDomain}>`,
        subject: message.subject.replace(/[\s\p{Cc}]+/gu, ' '),
        headers: { 'Auto-Submitted': 'auto-generated' },
      });
      const { accepted, rejectedErrors = [] } = await sending.catch(listRefusals);
      if (rejectedErrors.length === 0) return 'sent';
      return addressFailure(mail, rejectedErrors, [...earlier, ...accepted.map(canonical)].sort());
    },
    close: () => transport.close(),
  };
}
