import { foldText } from '../typed-text';

/** Made when first needed: it loads locale data, which would hold up the app's start. */
let collator: Intl.Collator | undefined;

/** Alphabetical order in any script, whatever the case and spacing, with "Line 2" before "Line 10". */
export const compareNames = (a: string, b: string) =>
  (collator ??= new Intl.Collator('en', { numeric: true })).compare(foldText(a), foldText(b));
