import { hash } from 'node:crypto';
import type { QueuedMail } from '../../db/mail';
import { messageOf } from '../../http-error';
import type { Services } from '../index';
import type { Letter } from './letter';
import { feedbackLetter } from './letter-feedback';
import { letterHtml, type PicturedLetter } from './letter-html';
import { PLAN_WIDTH } from './letter-items';
import { orderLetter, revisionLetter } from './letter-order';
import { letterText } from './letter-text';
import { drawDiagram, drawThumbnail } from './thumbnail';

interface Attachment {
  /** For a picture that the HTML names by `cid:`. */
  cid?: string;
  filename: string;
  content: Buffer;
}

export interface MailMessage extends Pick<Letter, 'to' | 'replyTo' | 'subject'> {
  text: string;
  html: string;
  attachments: Attachment[];
}

const KEPT_PICTURES = 256;

/** Draws a letter's pictures. One that cannot be drawn is left out, and the e-mail still goes. */
function illustrator({ media, log }: Services) {
  const kept = new Map<string, Buffer | null>();
  return async (letter: Letter) => {
    const pictures = new Map<string, Attachment>();
    async function attach(subject: unknown, filename: string, draw: () => Promise<Buffer | null>) {
      const name = hash('sha1', JSON.stringify(subject)).slice(0, 10);
      if (kept.size >= KEPT_PICTURES) kept.clear();
      try {
        if (!kept.has(name)) kept.set(name, await draw());
      } catch (error) {
        log(`An e-mail goes without one of its pictures: ${messageOf(error)}`);
      }
      const content = kept.get(name);
      if (content) pictures.set(name, { cid: `${name}@doors`, filename, content });
      return pictures.get(name)?.cid;
    }

    const pictured: PicturedLetter = { ...letter, items: [] };
    const diagram = letter.drawing?.diagram;
    if (diagram) pictured.drawingId = await attach(diagram, 'drawing.png', () => drawDiagram(diagram, diagram.width));
    for (const [at, item] of letter.items.entries()) {
      const { source, plan } = item;
      const look = source.door?.look ?? source.product;
      const pictureId = await attach(look, `item-${at + 1}.jpg`, () => drawThumbnail(source, media.readMedia));
      const planId = plan ? await attach(plan, `plan-${at + 1}.png`, () => drawDiagram(plan, PLAN_WIDTH)) : undefined;
      pictured.items.push({ ...item, pictureId, planId });
    }
    return { pictured, pictures: [...pictures.values()] };
  };
}

/** Turns a row of the queue into its message, or into nothing if what it is about has been deleted. */
export function mailComposer(services: Services) {
  const { mailLanguage, publicUrl } = services.config;
  const illustrate = illustrator(services);

  function letterFor({ kind, record_id, revision }: QueuedMail): Letter | undefined {
    if (kind === 'feedback') {
      const feedback = services.feedback.find(record_id);
      return feedback && feedbackLetter(feedback, mailLanguage, publicUrl);
    }
    const order = services.orders.find(record_id);
    if (!order) return undefined;
    return revision === null
      ? orderLetter(order, services.catalog.settings, mailLanguage, publicUrl)
      : revisionLetter(order, revision, mailLanguage);
  }

  return async (mail: QueuedMail): Promise<MailMessage | undefined> => {
    const letter = letterFor(mail);
    if (!letter) return undefined;
    const { pictured, pictures } = await illustrate(letter);
    const { html, isWhole } = letterHtml(pictured);
    const text = letterText(letter);
    const attachments = pictures.filter(({ cid }) => html.includes(`"cid:${cid}"`));
    if (!isWhole) attachments.push({ filename: 'order.txt', content: Buffer.from(`\ufeff${text}`) });
    return { to: letter.to, replyTo: letter.replyTo, subject: letter.subject, text, html, attachments };
  };
}
