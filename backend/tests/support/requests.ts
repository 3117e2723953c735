import type { FeedbackRequest } from '@doors/domain';
import { STAMP } from '../../../domain/testing/shop';

export const aMessage = (more: Partial<FeedbackRequest> = {}): FeedbackRequest => ({
  id: crypto.randomUUID(),
  topic: 'question',
  name: 'Anna Sample',
  contact: '+79000000001',
  message: 'Do you fit the doors too?',
  createdAt: STAMP,
  attachment: null,
  ...more,
});

async function replyOf(response: Response) {
  return { status: response.status, headers: response.headers, body: (await response.json()) as any };
}

export const get = (server: { url: string }, route: string) => fetch(server.url + route).then(replyOf);

/** Sends bytes as they are, and anything else as JSON. */
export const post = (server: { url: string }, route: string, body: unknown, headers = {}) =>
  fetch(server.url + route, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body: Buffer.isBuffer(body) ? body : JSON.stringify(body),
  }).then(replyOf);
