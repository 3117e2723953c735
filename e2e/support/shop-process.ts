import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { cachedFolder } from '../../backend/tests/support/cached-folder';
import { startMailbox } from '../../backend/tests/support/mailbox';
import { startServerProcess } from '../../backend/tests/support/server-process';

const ROOT = path.join(__dirname, '..', '..');
const CLI = path.join(ROOT, 'dist', 'server', 'cli.js');

export const SERVER_COMMAND = [process.execPath, CLI];
export const ADMIN_PASSWORD = 'password-for-tests';
export const SAMPLE_MODELS = '120';

export type Shop = Awaited<ReturnType<typeof startShop>>;

/**
 * A data folder with samples, on which this build of the server has started once. It is kept until the build changes.
 * The server draws the samples, unless `putSamples` has put them there.
 */
export async function filledDataFolder(models = SAMPLE_MODELS, putSamples?: (folder: string) => Promise<void>) {
  if (!existsSync(CLI)) throw new Error('The server is not built. Run `npm run build` first.');
  return cachedFolder({ kind: 'shops', madeBy: [readFileSync(CLI)], variant: models }, async (DATA_DIR) => {
    await putSamples?.(DATA_DIR);
    const server = await startServerProcess(SERVER_COMMAND, { DATA_DIR, SAMPLE_MODELS: models, ADMIN_PASSWORD });
    await server.stop();
  });
}

/**
 * Starts the built server on a free port, over its own copy of the sample catalog, with a mailbox and no write limit.
 * `env` overrides any setting; an empty value unsets one.
 */
export async function startShop(env: Record<string, string> = {}) {
  const dataFolder = env.DATA_DIR ?? mkdtempSync(path.join(tmpdir(), 'door-shop-'));
  if (!env.DATA_DIR) cpSync(await filledDataFolder(env.SAMPLE_MODELS), dataFolder, { recursive: true });
  const mailbox = await startMailbox();
  const settings = { DATA_DIR: dataFolder, ADMIN_PASSWORD, RATE_LIMIT_PER_MINUTE: '0', ...mailbox.env, ...env };
  let server = await startServerProcess(SERVER_COMMAND, settings);
  const { url } = server;
  let cookie: string | undefined;

  async function callAdmin(method: string, route: string, body?: unknown) {
    const response = await fetch(`${url}/admin/api/${route.replace(/^\/?(admin\/api\/)?/, '')}`, {
      method,
      headers: { Origin: url, 'Content-Type': 'application/json', ...(cookie && { Cookie: cookie }) },
      body: body === undefined ? undefined : JSON.stringify(body),
    });
    if (!response.ok) throw new Error(`${method} ${route} gave ${response.status}: ${await response.text()}`);
    return response;
  }

  async function staffCookie(): Promise<string> {
    if (cookie) return cookie;
    const { headers } = await callAdmin('POST', 'session', { password: settings.ADMIN_PASSWORD });
    return (cookie = headers.getSetCookie()[0].split(';')[0]);
  }

  return {
    url,
    dataFolder,
    mailbox,
    pid: () => server.pid,
    /** What the server has printed since it last started. */
    output: () => server.output(),
    staffCookie,

    /** The whole catalog, as a phone gets it. */
    catalog: async (): Promise<any> => (await fetch(`${url}/catalog`)).json(),

    /** Calls the admin API as staff, as in `admin('GET', '/models/neva')`. Gives the reply's JSON, or throws. */
    async admin(method: string, route: string, body?: unknown): Promise<any> {
      await staffCookie();
      const text = await (await callAdmin(method, route, body)).text();
      return text ? JSON.parse(text) : undefined;
    },

    /** Stops the server and keeps its data. */
    stop: (signal?: NodeJS.Signals) => server.stop(signal),

    /** Starts it again on the same port, stopping it first if it runs. */
    async restart(changed: Record<string, string> = {}) {
      await server.stop();
      server = await startServerProcess(SERVER_COMMAND, { ...settings, ...changed, PORT: new URL(url).port });
    },

    /** Ends it for good, and removes the data folder unless the caller gave it. */
    async close() {
      await server.stop('SIGKILL');
      await mailbox.stop();
      if (!env.DATA_DIR) rmSync(dataFolder, { recursive: true, force: true });
    },
  };
}
