import { pair } from './pair';

export const home = pair({}, {});
