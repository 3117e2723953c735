import { Agent, request } from 'node:http';

const agent = new Agent({ keepAlive: true });

/** The parts of a `Response` that the app reads. */
export const responseOf = (status: number, body: string | Buffer, headers: Record<string, unknown> = {}) => ({
  status,
  ok: status >= 200 && status < 300,
  headers: { get: (name: string) => headers[name.toLowerCase()] ?? null },
  text: async () => body.toString(),
  arrayBuffer: async () => new Uint8Array(Buffer.from(body)).buffer,
});

/** A real request, since the phone presets have no fetch that reaches a socket. */
export const httpFetch = (url: string, { method, headers, body }: any = {}) =>
  new Promise<ReturnType<typeof responseOf>>((resolve, reject) => {
    const sent = request(url, { method, headers, agent }, (reply) => {
      const chunks: Buffer[] = [];
      reply.on('data', (chunk) => chunks.push(chunk)).on('error', reject);
      reply.on('end', () => resolve(responseOf(reply.statusCode, Buffer.concat(chunks), reply.headers)));
    });
    sent.on('error', reject).end(body);
  });
