export * from './range-api';
