import { API_URL } from '@/config/api';
import { REPLY_TIMEOUT_MS, type HttpAnswer } from '@doors/domain';
import { logger } from './logger';

export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** One request, whose time limit also covers reading the body. */
export async function callServer<T>(
  path: string,
  init: RequestInit,
  read: (response: Response) => Promise<T>,
  timeoutMs = REPLY_TIMEOUT_MS,
): Promise<T | 'unreachable' | 'timeout'> {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  const expiry = new Promise<'timeout'>((resolve) => {
    timer = setTimeout(() => {
      resolve('timeout');
      controller.abort();
    }, timeoutMs);
  });
  try {
    return await Promise.race([expiry, fetch(API_URL + path, { ...init, signal: controller.signal }).then(read)]);
  } catch (cause) {
    // The query, which a network error may quote, can hold the device id.
    const [route, query] = path.split('?');
    logger.warn(`Could not reach ${route}`, query ? undefined : cause);
    return 'unreachable';
  } finally {
    clearTimeout(timer);
  }
}

const readJson = async (response: Response) => ({
  status: response.status,
  retryAfter: response.headers.get('Retry-After'),
  body: parseJson(await response.text()),
});

export const postJson = (path: string, body: string, timeoutMs?: number): Promise<HttpAnswer> =>
  callServer(path, { method: 'POST', headers: { 'Content-Type': 'application/json' }, body }, readJson, timeoutMs);

/** The body of a 200 reply. Anything else throws, without the query, which may hold the device id. */
export async function askServer(path: string, query: Record<string, string>, timeoutMs?: number): Promise<unknown> {
  const search = new URLSearchParams(query).toString();
  const answer = await callServer(search ? `${path}?${search}` : path, {}, readJson, timeoutMs);
  if (typeof answer !== 'string' && answer.status === 200) return answer.body;
  throw new Error(`GET ${path}: ${typeof answer === 'string' ? answer : answer.status}`);
}
