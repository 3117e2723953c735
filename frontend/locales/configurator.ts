import { pair } from './pair';

export const configurator = pair({}, {});
