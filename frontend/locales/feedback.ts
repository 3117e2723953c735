import { pair } from './pair';

export const feedback = pair({}, {});
