import { RequestError, SLOW_REPLY_WITHIN_MS } from './request';
import { waitForSignIn } from './session';

/** Saves a file of the admin API under the name that the server gives it. */
export async function download(path: string): Promise<void> {
  const unreachable = () => Promise.reject(new RequestError('unreachable'));
  const signal = AbortSignal.timeout(SLOW_REPLY_WITHIN_MS);
  const response = await fetch(`/admin/api/${path}`, { signal }).catch(unreachable);
  if (response.status === 401) return waitForSignIn().then(() => download(path));
  if (!response.ok) {
    const refusal = await response.json().catch(unreachable);
    throw new RequestError(refusal.error, refusal);
  }
  const link = document.createElement('a');
  link.download = /filename="?([^";]+)/.exec(response.headers.get('Content-Disposition') ?? '')?.[1] ?? '';
  link.href = URL.createObjectURL(await response.blob().catch(unreachable));
  link.click();
  URL.revokeObjectURL(link.href);
}
