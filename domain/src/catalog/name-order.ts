import { foldText } from '../typed-text';

const collator = new Intl.Collator('en', { numeric: true });

/** Alphabetical order in any script, whatever the case and spacing, with "Line 2" before "Line 10". */
export const compareNames = (a: string, b: string) => collator.compare(foldText(a), foldText(b));
