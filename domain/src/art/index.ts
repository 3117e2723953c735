export * from './art-api';
