// The parts that need no schema. What the app's first frame draws comes from here, so that it does not wait for zod.
export * from './format';
export * from './palette';
export * from './terms';
export * from './clamp';
