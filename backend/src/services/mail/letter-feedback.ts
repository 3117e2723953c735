import {
  isEmail,
  isPricedByManager,
  projectDrawing,
  projectFacts,
  projectNotes,
  SYSTEM_TERMS,
  TERMS,
  unpricedSheet,
  type Language,
  type StaffFeedback,
} from '@doors/domain';
import { adminLink, contactFact, fact, letterItem, moscowMoment, type Letter, type LetterItem } from './letter';
import { MAIL_WORDS } from './words';

function attachedDoor(feedback: StaffFeedback, language: Language): LetterItem[] {
  const { doorItem } = feedback;
  if (!doorItem) return [];
  if (!isPricedByManager(feedback)) return [{ ...letterItem({ ...doorItem, quantity: 1 }, [], language), notes: [] }];
  const { title, facts, plan } = unpricedSheet(doorItem, language);
  const { caption, pricedByManager } = SYSTEM_TERMS[language];
  const sum = { label: caption.doorPrice, value: pricedByManager };
  return [{ source: doorItem, title, facts, plan, amounts: [], notes: [], sum }];
}

export function feedbackLetter(feedback: StaffFeedback, language: Language, publicUrl: string): Letter {
  const words = MAIL_WORDS[language];
  const { attachment, contact, orderNumber } = feedback;
  const heading = TERMS[language].topic[feedback.topic];
  return {
    language,
    to: 'staff',
    replyTo: isEmail(contact) ? [contact] : [],
    subject: [heading, orderNumber && words.order(orderNumber), attachment?.systemName, feedback.name]
      .filter(Boolean)
      .join(' · '),
    heading,
    date: moscowMoment(feedback.createdAt, language),
    facts: [
      ...fact(words.name, feedback.name),
      ...contactFact(contact, language),
      ...fact(words.aboutOrder, orderNumber),
      ...fact(words.message, feedback.message),
      ...(attachment ? projectFacts(attachment, language) : []).map(([label, value]) => ({ label, value })),
    ],
    drawing: attachment && projectDrawing(attachment, language),
    items: attachedDoor(feedback, language),
    adjustments: [],
    total: null,
    notes: projectNotes(feedback, language),
    link: adminLink('feedback', feedback.id, language, publicUrl),
  };
}
