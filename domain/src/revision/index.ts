export * from './line-changes';
export * from './revision';
export * from './staff-order';
