export * from './agreed-catalog';
export * from './line-changes';
export * from './repricing';
export * from './requests';
export * from './revision';
export * from './staff-order';
