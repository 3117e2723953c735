export * from './claims';
export * from './comparison';
export * from './fit';
export * from './floor';
export * from './front-view';
export * from './geometry';
export * from './system-faults';
export * from './system-record';
