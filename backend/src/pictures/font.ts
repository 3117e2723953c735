import { readFileSync } from 'node:fs';

/** Inter, from its package, since a server may have no fonts at all. */
export const readFont = () =>
  new Uint8Array(readFileSync(require.resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf')));
