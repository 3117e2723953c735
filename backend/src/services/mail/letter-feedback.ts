import { isEmail, projectDrawing, projectFacts, TERMS, type Language, type StaffFeedback } from '@doors/domain';
import { adminLink, contactFact, fact, letterItem, moscowMoment, type Letter } from './letter';
import { MAIL_WORDS } from './words';

export function feedbackLetter(feedback: StaffFeedback, language: Language, publicUrl: string): Letter {
  const words = MAIL_WORDS[language];
  const { attachment, contact, doorItem, orderNumber } = feedback;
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
    items: doorItem ? [{ ...letterItem({ ...doorItem, quantity: 1 }, [], language), notes: [] }] : [],
    adjustments: [],
    total: null,
    notes: [],
    link: adminLink('feedback', feedback.id, language, publicUrl),
  };
}
