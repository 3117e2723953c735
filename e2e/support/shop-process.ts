import { createHash } from 'node:crypto';
import { cpSync, existsSync, mkdirSync, mkdtempSync, readdirSync, readFileSync, renameSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { startMailbox } from '../../backend/tests/support/mailbox';
import { startServerProcess } from '../../backend/tests/support/server-process';

const ROOT = path.join(__dirname, '..', '..');
const CLI = path.join(ROOT, 'dist', 'server', 'cli.js');
const CACHE = path.join(ROOT, '.cache', 'shops');

export const SERVER_COMMAND = [process.execPath, CLI];
export const ADMIN_PASSWORD = 'password-for-tests';

export type Shop = Awaited<ReturnType<typeof startShop>>;

/** A data folder that this build of the server has filled with samples. It is kept until the build changes. */
export async function filledDataFolder(models = '120'): Promise<string> {
  if (!existsSync(CLI)) throw new Error('The server is not built. Run `npm run build` first.');
  const build = createHash('sha256').update(readFileSync(CLI)).digest('hex').slice(0, 16);
  const folder = path.join(CACHE, `${build}-${models}`);
  if (existsSync(folder)) return folder;

  mkdirSync(CACHE, { recursive: true });
  for (const stale of readdirSync(CACHE).filter((name) => !name.startsWith(build))) {
    rmSync(path.join(CACHE, stale), { recursive: true, force: true });
  }
  const filling = mkdtempSync(`${folder}-`);
  const server = await startServerProcess(SERVER_COMMAND, { DATA_DIR: filling, SAMPLE_MODELS: models, ADMIN_PASSWORD });
  await server.stop();
  // Another worker may have finished the same job first.
  if (existsSync(folder)) rmSync(filling, { recursive: true });
  else renameSync(filling, folder);
  return folder;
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
