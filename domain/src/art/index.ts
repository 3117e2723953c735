export * from './art-api';
export * from './stock';
