import type { PricedItem } from '@doors/domain';
import { hash } from 'node:crypto';
import type { QueuedMail } from '../../db/mail';
import { messageOf } from '../../http-error';
import type { Services } from '../index';
import { feedbackLetter, orderLetter, type Letter } from './letter';
import { letterHtml } from './letter-html';
import { letterText } from './letter-text';
import { drawThumbnail } from './thumbnail';

export interface MailMessage {
  to: 'staff' | string[];
  replyTo: 'staff' | string[];
  subject: string;
  text: string;
  html: string;
  /** Pictures that the HTML names by `cid:`. */
  attachments: { cid: string; filename: string; content: Buffer }[];
}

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

/** Turns a row of the queue into its message, or into nothing if what it is about has been deleted. */
export function mailComposer(services: Services) {
  const { mailLanguage, publicUrl } = services.config;
  const thumbnailOf = thumbnails(services);

  function letterFor({ kind, record_id }: QueuedMail): Letter | undefined {
    if (kind === 'order') {
      const order = services.orders.find(record_id);
      return order && orderLetter(order, mailLanguage, publicUrl);
    }
    const feedback = services.feedback.find(record_id);
    return feedback && feedbackLetter(feedback, mailLanguage, publicUrl);
  }

  return async (mail: QueuedMail): Promise<MailMessage | undefined> => {
    const letter = letterFor(mail);
    if (!letter) return undefined;
    const pictures = [];
    for (const item of letter.items) pictures.push(await thumbnailOf(item.source));
    return {
      to: 'staff',
      replyTo: letter.replyTo ? [letter.replyTo] : [],
      subject: letter.subject,
      text: letterText(letter),
      html: letterHtml(
        letter,
        pictures.map((picture) => picture?.cid),
      ),
      attachments: [...new Map(pictures.flatMap((each) => (each ? [[each.cid, each] as const] : []))).values()],
    };
  };
}
