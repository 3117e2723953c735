export * from './basket';
export * from './contact';
export * from './feedback';
export * from './lines';
export * from './order';
export * from './send-result';
export * from './status';
