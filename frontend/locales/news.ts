import { pair } from './pair';

export const news = pair({}, {});
