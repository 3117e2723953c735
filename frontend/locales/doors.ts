import { pair } from './pair';

export const doors = pair({}, {});
