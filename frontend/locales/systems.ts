import { pair } from './pair';

export const systems = pair({}, {});
