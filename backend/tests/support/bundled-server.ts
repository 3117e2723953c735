import { buildSync } from 'esbuild';
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import path from 'node:path';
import { dependencies } from '../../../package.json';
import { smallCatalog } from '../../../domain/testing/shop';
import { readConfig } from '../../src/config';
import { openServices, type Services } from '../../src/services';
import { spawnCommand, startServerProcess } from './server-process';
import { afterTest, scratchFolder } from './teardown';

const ROOT = path.join(__dirname, '..', '..', '..');
let folder: string;

// Each test file bundles its own server, so that none depends on dist/ being there or being current.
beforeAll(() => {
  mkdirSync(path.join(ROOT, '.cache'), { recursive: true });
  folder = mkdtempSync(path.join(ROOT, '.cache', 'server-under-test-'));
  buildSync({
    absWorkingDir: ROOT,
    entryPoints: ['backend/src/cli.ts', 'backend/src/jobs/*-worker.ts'],
    entryNames: '[name]',
    outdir: path.join(folder, 'server'),
    bundle: true,
    platform: 'node',
    external: Object.keys(dependencies),
  });
});
afterAll(() => rmSync(folder, { recursive: true, force: true }));

const command = () => [process.execPath, path.join(folder, 'server', 'cli.js')];

/** Starts the real program. `wrapper` is a command that runs it. */
export async function serverProcess(env: Record<string, string>, wrapper: string[] = []) {
  const settings = { RATE_LIMIT_PER_MINUTE: '0', ADMIN_PASSWORD: 'password-for-tests', ...env };
  const server = await startServerProcess([...wrapper, ...command()], settings);
  afterTest(() => server.stop('SIGKILL'));
  return server;
}

export function spawnCli(args: string[], env: Record<string, string>) {
  const running = spawnCommand([...command(), ...args], env);
  afterTest(() => (running.child.kill('SIGKILL'), running.exited));
  return running;
}

export async function runCli(args: string[], env: Record<string, string>) {
  const { exited, output } = spawnCli(args, env);
  return { code: await exited, output: output() };
}

/** Opens a data folder in this process for as long as `job` takes. */
export async function inFolder<T>(DATA_DIR: string, job: (services: Services) => T): Promise<Awaited<T>> {
  const services = openServices(readConfig({ DATA_DIR }));
  try {
    return await job(services);
  } finally {
    await services.close();
  }
}

/** A data folder that holds `smallCatalog()`. */
export async function smallShopFolder(): Promise<string> {
  const made = scratchFolder();
  await inFolder(made, ({ catalog }) => catalog.write({ put: smallCatalog() }));
  return made;
}
