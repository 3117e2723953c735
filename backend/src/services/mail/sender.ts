import { domainToASCII } from 'node:url';
import { createTransport } from 'nodemailer';
import type { ServerConfig } from '../../config';
import type { Services } from '../index';
import { mailComposer, type MailMessage } from './compose';
import type { MailSender } from './worker';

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
  // As text, a shopper's address with a comma in it would be read as several.
  const mailboxes = (addresses: string[]) => addresses.map((address) => ({ name: '', address }));

  return {
    async deliver(mail) {
      const message = await compose(mail);
      if (!message) return false;
      const { rejected } = await transport.sendMail({
        ...message,
        from: { name: 'Door Catalog', address: smtp.sender },
        to: mailboxes(addressesOf(message.to)),
        replyTo: mailboxes(addressesOf(message.replyTo)),
        // The same on every attempt, so that a mailbox can drop the copy that a crash just after sending causes.
        messageId: `<${mail.kind}${mail.revision ?? ''}.${mail.record_id}@${senderDomain}>`,
        subject: message.subject.replace(/[\s\p{Cc}]+/gu, ' '),
        headers: { 'Auto-Submitted': 'auto-generated' },
      });
      if (rejected.length > 0) services.log(`The mail server refused these staff addresses: ${rejected.join(', ')}`);
      return true;
    },
    close: () => transport.close(),
  };
}
