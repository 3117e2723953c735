import type { PricedItem } from '@doors/domain';
import { hash } from 'node:crypto';
import { domainToASCII } from 'node:url';
import { createTransport } from 'nodemailer';
import type { ServerConfig } from '../../config';
import type { MailRow } from '../../db/tables';
import { messageOf } from '../../http-error';
import type { Services } from '../index';
import { feedbackLetter, orderLetter, type Letter } from './letter';
import { letterHtml } from './letter-html';
import { letterText } from './letter-text';
import { drawThumbnail } from './thumbnail';
import type { MailSender } from './worker';

const KEPT_THUMBNAILS = 256;

/** Each item's picture as an inline attachment. One that cannot be drawn is left out, and the e-mail still goes. */
function thumbnails({ media, log }: Services) {
  const kept = new Map<string, Buffer | null>();
  return async (item: PricedItem) => {
    const cid = `${hash('sha1', JSON.stringify(item.door?.look ?? item.product)).slice(0, 16)}@door-catalog`;
    if (!kept.has(cid)) {
      if (kept.size >= KEPT_THUMBNAILS) kept.clear();
      try {
        kept.set(cid, await drawThumbnail(item, media.readMedia));
      } catch (error) {
        log(`An e-mail goes without one of its pictures: ${messageOf(error)}`);
      }
    }
    const content = kept.get(cid);
    return content ? { cid, content, filename: `${cid.slice(0, 16)}.jpg` } : undefined;
  };
}

export function smtpSender(services: Services, smtp: NonNullable<ServerConfig['smtp']>): MailSender {
  const { mailLanguage, publicUrl } = services.config;
  const thumbnailOf = thumbnails(services);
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

  function letterFor({ kind, record_id }: MailRow): Letter | undefined {
    if (kind === 'order') {
      const order = services.orders.find(record_id);
      return order && orderLetter(order, mailLanguage, publicUrl);
    }
    const feedback = services.feedback.find(record_id);
    return feedback && feedbackLetter(feedback, mailLanguage, publicUrl);
  }

  return {
    async deliver(mail) {
      const letter = letterFor(mail);
      if (!letter) return false;
      const pictures = [];
      for (const item of letter.items) pictures.push(await thumbnailOf(item.source));
      const { rejected } = await transport.sendMail({
        from: { name: 'Door Catalog', address: smtp.sender },
        to: smtp.staff,
        ...(letter.replyTo && { replyTo: { name: '', address: letter.replyTo } }),
        // The same on every attempt, so that a mailbox can drop the copy that a crash just after sending causes.
        messageId: `<${mail.kind}.${mail.record_id}@${senderDomain}>`,
        subject: letter.subject.replace(/[\s\p{Cc}]+/gu, ' '),
        text: letterText(letter),
        html: letterHtml(
          letter,
          pictures.map((picture) => picture?.cid),
        ),
        attachments: [...new Map(pictures.flatMap((each) => (each ? [[each.cid, each] as const] : []))).values()],
        headers: { 'Auto-Submitted': 'auto-generated' },
      });
      if (rejected.length > 0) services.log(`The mail server refused these staff addresses: ${rejected.join(', ')}`);
      return true;
    },
    close: () => transport.close(),
  };
}
