export * from './range-api';
export * from './sale-rules';
