import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { tmpdir } from 'node:os';

/** Runs `command` with only the given settings: neither this shell's nor a .env file's reach it. */
export function spawnCommand([program, ...args]: string[], env: Record<string, string>) {
  const child = spawn(program, args, {
    cwd: tmpdir(),
    env: { PATH: process.env.PATH, SystemRoot: process.env.SystemRoot, ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.setEncoding('utf8').on('data', (text) => (output += text));
  const kill = () => child.kill('SIGKILL');
  process.once('exit', kill);
  const exited = once(child, 'close').then(([code]) => {
    process.off('exit', kill);
    return code as number | null;
  });
  return { child, exited, output: () => output };
}

/** Starts a server, on a free port unless `env` names one, and resolves when it has printed its address. */
export async function startServerProcess(command: string[], env: Record<string, string>) {
  const { child, exited, output } = spawnCommand(command, { PORT: '0', ...env });
  const url = await new Promise<string>((resolve, reject) => {
    const watch = () => {
      const address = / is at (http:\S+)\n/.exec(output())?.[1];
      if (!address) return;
      child.stdout.off('data', watch);
      resolve(address);
    };
    child.stdout.on('data', watch);
    void exited.then(() => reject(new Error(`The server did not start:\n${output()}`)));
  });
  return {
    url,
    pid: child.pid!,
    output,
    /** Resolves to the exit code. */
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exited;
    },
  };
}
