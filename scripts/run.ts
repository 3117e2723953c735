import { spawn } from 'node:child_process';
import path from 'node:path';

export const ROOT = path.join(__dirname, '..');

/** Keeps Expo's tools from calling its services. */
export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

const PATH = [path.join(ROOT, 'node_modules', '.bin'), process.env.PATH].join(path.delimiter);

/** Runs a fixed command line in a folder of the project, and rejects if it fails. */
export function run(command: string, folder = '.', output: 'inherit' | 'ignore' = 'inherit'): Promise<void> {
  const child = spawn(command, {
    cwd: path.join(ROOT, folder),
    env: { ...process.env, ...EXPO_ENV, PATH },
    shell: true,
    stdio: ['inherit', output, 'inherit'],
  });
  return new Promise((resolve, reject) => {
    child.on('error', reject);
    child.on('exit', (code) => (code === 0 ? resolve() : reject(new Error(`Failed: ${command}`))));
  });
}

export function main(job: () => Promise<void>): void {
  job().catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exit(1);
  });
}
