import { DOOR_TERMS } from '../door/door-terms';
import { sizeText } from '../door/summary';
import { formatDecimal, formatMm, formatRoubles, formatSize, type Language } from '../format';
import { TERMS } from '../terms';
import { isExample, type Appraisal } from './appraisal';
import type { Misfit } from './fit';
import { slides } from './geometry';
import { doubtfulMeasures, MEASURES, type Measurements } from './measurements';
import type { ProjectAttachment, ProjectDoor } from './project';
import { SYSTEM_TERMS } from './system-terms';

export type ProjectFact = [label: string, value: string];

const fact = (label: string, value: string | false | null | undefined): ProjectFact[] =>
  value ? [[label, value]] : [];

export const formatFloorArea = (m2: number, language: Language) =>
  `${m2 === 0 ? '0' : formatDecimal(m2, 2, language)}\u00a0${SYSTEM_TERMS[language].squareMetres}`;

/** "Wall is 5 mm too thin". */
export const shortfallText = ({ reason, byMm }: Misfit, language: Language) =>
  SYSTEM_TERMS[language].misfit[reason](formatMm(byMm, language));

/** "Fits", each reason against with its limit, or what is still to be measured. */
export function verdictText({ verdict, misfits, missing }: Appraisal, language: Language): string {
  const words = SYSTEM_TERMS[language];
  if (verdict === 'fits') return words.verdict.fits;
  if (verdict === 'unknown') {
    return `${words.missing}: ${missing.map((measure) => TERMS[language].measurement[measure].toLowerCase()).join(', ')}.`;
  }
  const limit = ({ reason, limitMm }: Misfit) =>
    `${reason === 'wide' || reason === 'tall' ? words.atMost : words.needs} ${formatMm(limitMm, language)}`;
  return misfits.map((misfit) => `${shortfallText(misfit, language)}: ${limit(misfit)}.`).join(' ');
}

/** A height that follows from the opening's. An example is whole, but the shopper's own opening is never guessed at. */
export const knownHeight = (appraisal: Appraisal, heightMm: number) =>
  !isExample(appraisal) && appraisal.missing.includes('heightMm') ? '?' : heightMm;

/** The leaf, the passage and the wall that a system needs. */
export function sizeFacts(appraisal: Appraisal, language: Language): ProjectFact[] {
  const { caption } = SYSTEM_TERMS[language];
  const { movement, leaf, passageMm, needs } = appraisal;
  return [
    ...fact(caption.leaf, formatSize({ ...leaf, heightMm: knownHeight(appraisal, leaf.heightMm) }, language)),
    ...fact(caption.passage, passageMm !== null && formatMm(passageMm, language)),
    ...(slides(movement) ? fact(caption[movement], formatMm(needs.freeWallMm, language)) : []),
  ];
}

function figureFacts(appraisal: Appraisal, language: Language): ProjectFact[] {
  const { caption } = SYSTEM_TERMS[language];
  const { room, behind } = appraisal.floor;
  return [
    ...sizeFacts(appraisal, language),
    ...fact(caption.floor, formatFloorArea(room, language)),
    ...fact(caption.floorBehind, behind > 0 && formatFloorArea(behind, language)),
  ];
}

/** Release 1.0.0 sent whatever was typed, centimetres included. */
function measuredFacts(opening: Measurements, language: Language): ProjectFact[] {
  const doubtful = doubtfulMeasures(opening);
  return MEASURES.flatMap((measure) => {
    const mm = opening[measure];
    if (mm === null) return [];
    const text = doubtful.includes(measure) ? `${mm}, ${SYSTEM_TERMS[language].centimetres}` : formatMm(mm, language);
    return fact(TERMS[language].measurement[measure], text);
  });
}

export const doorPriceText = (price: number | null, language: Language) =>
  price === null ? SYSTEM_TERMS[language].pricedByManager : formatRoubles(price, language);

function doorFacts({ name, details, choice, price }: ProjectDoor, language: Language): ProjectFact[] {
  const { caption } = SYSTEM_TERMS[language];
  return [
    ...fact(TERMS[language].caption.door, [name, details].filter(Boolean).join(' · ')),
    ...fact(caption.doorSize, sizeText(choice, language)),
    ...fact(caption.doorPrice, price !== undefined && doorPriceText(price, language)),
  ];
}

function candidateFacts(candidates: NonNullable<ProjectAttachment['candidates']>, language: Language): ProjectFact[] {
  const words = SYSTEM_TERMS[language];
  if (candidates.length === 0) return fact(words.caption.candidates, words.noneFits);
  const fitting = candidates.filter(({ appraisal }) => appraisal.verdict === 'fits').map(({ name }) => name);
  const each = candidates.flatMap(({ name, appraisal }) => {
    const figures = figureFacts(appraisal, language).map(([label, value]) => `${label.toLowerCase()} ${value}`);
    return fact(name, `${words.verdict[appraisal.verdict]}: ${figures.join(', ')}`);
  });
  return [...fact(words.caption.candidates, fitting.join(', ')), ...each];
}

/** A request's attachment in words, as the shopper, the e-mail and the admin page all show it. */
export function projectFacts(attachment: ProjectAttachment, language: Language): ProjectFact[] {
  const { systemName, priceFrom, isSample, room, measurements, appraisal, candidates, door } = attachment;
  const { caption, from, sample } = SYSTEM_TERMS[language];
  const price = priceFrom !== undefined && `${from} ${formatRoubles(priceFrom, language)}`;
  const own = appraisal && !isExample(appraisal) ? appraisal : undefined;
  const hinged = (own ?? candidates?.[0]?.appraisal)?.hinged;
  return [
    ...fact(TERMS[language].caption.system, systemName),
    ...fact(DOOR_TERMS[language].caption.room, room),
    ...measuredFacts(measurements, language),
    ...fact(caption.verdict, appraisal && verdictText(appraisal, language)),
    ...(own ? figureFacts(own, language) : []),
    ...(candidates ? candidateFacts(candidates, language) : []),
    ...(hinged ? fact(caption.hinged[hinged.leaves], formatFloorArea(hinged.floorM2, language)) : []),
    ...(door ? doorFacts(door, language) : []),
    ...fact(caption.priceFrom, price && isSample ? `${price} (${sample})` : price),
  ];
}
