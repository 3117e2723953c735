import { pair } from './pair';

export const checkout = pair({}, {});
