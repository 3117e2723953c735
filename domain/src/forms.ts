// What shoppers send. Checking a phone takes a large library, so these stay out of the index, which the app
// loads before its first screen.
export * from './order/feedback-request';
export * from './order/order-request';
export * from './order/phone';
