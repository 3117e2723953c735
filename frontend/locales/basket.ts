import { pair } from './pair';

export const basket = pair({}, {});
