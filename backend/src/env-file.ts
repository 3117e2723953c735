import dotenv from 'dotenv';
import { existsSync, readFileSync } from 'node:fs';

const ENV_FILE = '.env';

/** A value with no quotes that runs straight into `#`. dotenv would take the rest for a comment. */
const CUT_SHORT = /^\s*(?:export\s+)?(\w+)[ \t]*=(?![ \t]*['"`])[^#\r\n]*(?<!\s)#/gm;

/** Throws one error that names whatever dotenv would misread in silence. Values are left out, since some are secrets. */
export function parseEnvFile(text: string): Record<string, string> {
  const values = dotenv.parse(text);
  if (text.includes('\0') || Object.values(values).some((value) => value.includes('\uFFFD'))) {
    throw new Error(`${ENV_FILE} is in another encoding, such as UTF-16 or Windows-1251. Save it as UTF-8.`);
  }
  const faults = [...text.matchAll(CUT_SHORT)].map(
    ([, name]) => `${name} in ${ENV_FILE} holds a #, which starts a comment. Put the value in quotes: ${name}='…'.`,
  );
  if (faults.length > 0) throw new Error(faults.join('\n'));
  return values;
}

/** Adds the working folder's .env to the environment, which wins where both have a setting. */
export function loadEnvFile(): void {
  if (existsSync(ENV_FILE)) dotenv.populate(process.env, parseEnvFile(readFileSync(ENV_FILE, 'utf8')));
}
