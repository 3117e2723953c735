import type { Services } from '../index';

/** Called at each start, before the server takes requests. */
export async function ensurePassword(_services: Services): Promise<void> {}

/** Called by `door-catalog reset-password [password]`, perhaps while the server runs in another process. */
export async function resetPassword(_services: Services, _password?: string): Promise<void> {}
