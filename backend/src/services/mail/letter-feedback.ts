import {
  formatMm,
  formatSize,
  isEmail,
  TERMS,
  type Language,
  type Measurements,
  type ProjectAttachment,
  type StaffFeedback,
} from '@doors/domain';
import { adminLink, contactFact, fact, letterItem, moscowMoment, type Letter } from './letter';
import { MAIL_WORDS } from './words';

function projectFacts({ systemName, measurements, door }: ProjectAttachment, priced: boolean, language: Language) {
  const words = MAIL_WORDS[language];
  const measured = Object.entries(measurements) as [keyof Measurements, number | null][];
  return [
    ...fact(words.system, systemName),
    ...measured.flatMap(([key, mm]) =>
      mm === null ? [] : fact(TERMS[language].measurement[key], formatMm(mm, language)),
    ),
    ...fact(words.door, door && (priced ? door.name : words.doorGone(door.name, formatSize(door.choice, language)))),
  ];
}

export function feedbackLetter(feedback: StaffFeedback, language: Language, publicUrl: string): Letter {
  const words = MAIL_WORDS[language];
  const { attachment, contact, doorItem } = feedback;
  const heading = TERMS[language].topic[feedback.topic];
  return {
    language,
    to: 'staff',
    replyTo: isEmail(contact) ? [contact] : [],
    subject: [heading, attachment?.systemName, feedback.name].filter(Boolean).join(' · '),
    heading,
    date: moscowMoment(feedback.createdAt, language),
    facts: [
      ...fact(words.name, feedback.name),
      ...contactFact(contact, language),
      ...fact(words.message, feedback.message),
      ...(attachment ? projectFacts(attachment, doorItem !== null, language) : []),
    ],
    drawings: [],
    items: doorItem ? [{ ...letterItem({ ...doorItem, quantity: 1 }, [], language), notes: [] }] : [],
    adjustments: [],
    total: null,
    notes: [],
    link: adminLink('feedback', feedback.id, language, publicUrl),
  };
}
