import { pair } from './pair';

export const orders = pair({}, {});
