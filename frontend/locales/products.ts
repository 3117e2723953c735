import { pair } from './pair';

export const products = pair({}, {});
