import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import { unreadable } from './sheet';

/** What Russian Excel writes. With Windows-1252 among them, a few Cyrillic letters pass for accented Latin ones. */
const ENCODINGS = ['utf-8', 'utf-8-sig', 'utf-16', 'utf-16-le', 'utf-16-be', 'windows-1251', 'cp866'];

/** Accented letters stand alone or in pairs among plain ones, so Western text misread as Cyrillic has no such word. */
const RUSSIAN_WORD = /[а-яё]{3}|(?<![a-z])[а-яё]{2}(?![a-z])/i;
const ACCENT_IN_WORD = /(?<=[a-z])[À-ÖØ-öø-ÿ]|[À-ÖØ-öø-ÿ](?=[a-z])/gi;
const WESTERN_SIGN = /\d ?× ?\d|€/;

/** How Windows-1252 reads the Cyrillic letters that look Latin, which get typed into Latin names by mistake. */
const LOOK_ALIKES = iconv.decode(iconv.encode('АВЕКМНОРСТУХаеорсух', 'windows-1251'), 'windows-1252');

/** A CSV file's text. It is not `certain` if its only unusual letters could be either Western or Cyrillic. */
export function decodeCsv(bytes: Buffer): { text: string; certain: boolean } {
  const { encoding } = chardet.detect(bytes, { includeEncodings: ENCODINGS, maxBytes: bytes.length });
  if (!encoding) throw unreadable();
  const text = iconv.decode(bytes, encoding.replace(/-sig$/i, ''));
  if (/^utf/i.test(encoding) || RUSSIAN_WORD.test(text)) return { text, certain: true };

  const western = iconv.decode(bytes, 'windows-1252');
  const accents = western.match(ACCENT_IN_WORD) ?? [];
  const isWestern = WESTERN_SIGN.test(western) || accents.some((letter) => !LOOK_ALIKES.includes(letter));
  return isWestern ? { text: western, certain: true } : { text, certain: accents.length === 0 };
}
