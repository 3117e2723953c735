export * from './bulk-action';
export * from './changes';
export * from './price-list';
export * from './range-api';
export * from './sale-rules';
