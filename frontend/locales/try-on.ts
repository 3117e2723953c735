import { pair } from './pair';

export const tryOn = pair({}, {});
