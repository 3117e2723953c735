const describe = (cause: unknown) => (cause instanceof Error ? (cause.stack ?? cause.message) : String(cause ?? ''));

/**
 * Where every caught failure goes. It writes to the device's own log and sends nothing anywhere. Never give it the
 * device id or a shopper's details.
 */
export const logger = {
  /** The app went on without it. */
  warn: (what: string, cause?: unknown) => console.warn(`[doors] ${what}`, describe(cause)),
  /** The shopper saw it fail, or something was lost. */
  error: (what: string, cause?: unknown) => console.error(`[doors] ${what}`, describe(cause)),
};
