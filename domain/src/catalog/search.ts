/// <reference types="./convert-layout.d.ts" />
import russianKeys from 'convert-layout/ru';
import cyrillicToTranslit from 'cyrillic-to-translit-js';
import { foldText } from '../typed-text';

const transliterate = cyrillicToTranslit().transform;

/** One spelling for a word in either alphabet: "Классик", "klassik" and "Classic" all give "klasik". */
const soundOf = (word: string) =>
  transliterate(word)
    .replace(/c(?!h)|q/g, 'k')
    .replace(/kh/g, 'h')
    .replace(/ph/g, 'f')
    .replace(/x/g, 'ks')
    .replace(/w/g, 'v')
    .replace(/[jy]/g, 'i')
    .replace(/^ie/, 'e')
    .replace(/(?!^)(\D)\1/g, '$1') || word;

/** Runs of letters and runs of digits, so that "Верона-2" and "верона2" hold the same two words. */
const wordsOf = (folded: string): string[] => folded.match(/\d+|\p{L}+/gu) ?? [];

/** The words of a text, the same whichever alphabet it is in. */
export const soundedWords = (text: string) => wordsOf(foldText(text)).map(soundOf);

/** Fields in one spelling, a line each: `spaced` has a space on both sides of each word, and `joined` has none. */
interface Spelling {
  name: string;
  spaced: string;
  joined: string;
}

function spell(fields: string[][]): Spelling {
  const lines = fields.map((words) => ` ${words.join(' ')} `);
  const spaced = `\n${lines.join('\n')}\n`;
  return { name: lines[0] ?? '', spaced, joined: spaced.replaceAll(' ', '') };
}

/** Rates how far a record is from holding exactly these words: 0 is best, and Infinity is no match. */
function distanceFrom(words: string[]): (record: Spelling) => number {
  const start = ` ${words.join(' ')}`;
  const whole = `${start} `;
  const field = `\n${whole}\n`;
  // The 2 of "Verona 2" must not find Verona 12, while 1949 does find the article 001949.
  const isShortNumber = (word: string) => /^\d\d?$/.test(word);
  const starts = words.filter(isShortNumber).map((word) => ` ${word}`);
  const parts = words.filter((word) => !isShortNumber(word));

  return ({ name, spaced, joined }) => {
    if (!parts.every((part) => joined.includes(part)) || !starts.every((part) => spaced.includes(part)))
      return Infinity;
    return [name === whole, name.startsWith(whole), spaced.includes(field), name.includes(start), true].indexOf(true);
  };
}

interface Searchable {
  /** The fields as they are written, but for case and accents. */
  folded: string[];
  written: Spelling;
  sounded: Spelling;
}

function rankFor(query: string): (record: Searchable) => number {
  const typed = foldText(query);
  const words = wordsOf(typed);
  if (words.length === 0) return ({ folded }) => (folded.some((field) => field.includes(typed)) ? 0 : Infinity);
  const asWritten = distanceFrom(words);
  const asSounded = distanceFrom(words.map(soundOf));
  return ({ folded, written, sounded }) =>
    folded[0] === typed ? -1 : Math.min(asWritten(written), asSounded(sounded) + 0.5);
}

const lettersIn = (text: string) => text.match(/\p{L}/gu)?.length ?? 0;

/** A query as typed, and as it reads in the other keyboard layout unless that turns letters into signs: "дуб" is not "le,". */
const readingsOf = (query: string) =>
  [...new Set([query, russianKeys.fromEn(query), russianKeys.toEn(query)])].filter(
    (reading) => lettersIn(reading) >= lettersIn(query),
  );

/**
 * Makes a search over the fields that `fieldsOf` gives, the name first. It forgives case, punctuation, word order, the
 * other alphabet and the wrong keyboard layout. The closest matches come first, and equal ones keep their order.
 *
 * Make it once, outside any component or request: it remembers what it worked out about each record.
 */
export function createSearch<Item extends object>(fieldsOf: (item: Item) => (string | null | undefined)[]) {
  const known = new WeakMap<Item, Searchable>();
  const sounds = new Map<string, string>();

  /** Transliteration is slow, and a range's names share few words. */
  function knownSoundOf(word: string): string {
    if (/^\d/.test(word)) return word;
    if (!sounds.has(word)) sounds.set(word, soundOf(word));
    return sounds.get(word) ?? word;
  }

  function searchable(item: Item): Searchable {
    let record = known.get(item);
    if (!record) {
      const folded = fieldsOf(item).map((field) => (field ? foldText(field) : ''));
      const words = folded.map(wordsOf);
      record = { folded, written: spell(words), sounded: spell(words.map((field) => field.map(knownSoundOf))) };
      known.set(item, record);
    }
    return record;
  }

  function find<Found extends Item>(items: readonly Found[], query: string): Found[] {
    const rankOf = rankFor(query);
    return items
      .map((item) => ({ item, rank: rankOf(searchable(item)) }))
      .filter(({ rank }) => rank < Infinity)
      .sort((a, b) => a.rank - b.rank)
      .map(({ item }) => item);
  }

  return function search<Found extends Item>(items: readonly Found[], query: string): Found[] {
    if (query.trim() === '') return [...items];
    for (const reading of readingsOf(query)) {
      const found = find(items, reading);
      if (found.length > 0) return found;
    }
    return [];
  };
}

/** For models, options, products and anything else with a name. */
export const searchByName = createSearch<{ name: string; collection?: string; article?: string | null }>(
  ({ name, collection, article }) => [name, collection, article],
);
