import { pair } from './pair';

export const saved = pair({}, {});
