import { pair } from './pair';

export const stores = pair({}, {});
