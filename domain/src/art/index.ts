export * from './art-api';
export * from './stock';
export * from './relief';
export * from './photo-names';
