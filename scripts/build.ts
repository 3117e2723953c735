// Builds what is stale into dist/. Name targets to build only those: `npm run build -- server web`.
import { build } from 'esbuild';
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { dependencies } from '../package.json';
import { main, ROOT, run } from './run';

const TARGETS: Record<string, { source: string; make: () => Promise<unknown> }> = {
  server: {
    source: 'backend/src',
    // Only the native addons stay outside the bundle; they are the package's whole `dependencies`.
    make: () =>
      build({
        absWorkingDir: ROOT,
        entryPoints: ['backend/src/cli.ts', 'backend/src/jobs/*-worker.ts'],
        entryNames: '[name]',
        outdir: 'dist/server',
        bundle: true,
        platform: 'node',
        target: 'node20',
        // Node keeps a script's text in memory, at two bytes a letter if one comment holds a letter beyond Latin-1.
        minifyWhitespace: true,
        lineLimit: 120,
        external: Object.keys(dependencies),
      }),
  },
  web: { source: 'frontend', make: () => run('expo export --platform web --output-dir ../dist/web', 'frontend') },
  admin: { source: 'admin', make: () => run('vite build --outDir ../dist/admin --logLevel warn', 'admin') },
};

const NOT_SOURCE = /^(node_modules|dist|ios|android|testing|\.expo)$|\.test\.tsx?$/;

function filesUnder(folder: string): string[] {
  return readdirSync(folder, { withFileTypes: true })
    .filter((entry) => !NOT_SOURCE.test(entry.name))
    .flatMap((entry) =>
      entry.isDirectory() ? filesUnder(path.join(folder, entry.name)) : path.join(folder, entry.name),
    );
}

function fingerprint(source: string): string {
  const hash = createHash('sha256');
  const files = [source, 'domain/src', 'scripts'].flatMap((folder) => filesUnder(path.join(ROOT, folder)));
  for (const file of [...files, path.join(ROOT, 'package-lock.json')].sort())
    hash.update(file).update(readFileSync(file));
  const settings = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
  return hash.update(JSON.stringify(settings.sort())).digest('hex');
}

async function buildIfStale(name: string): Promise<void> {
  const target = TARGETS[name];
  if (!target) throw new Error(`Unknown target "${name}". Choose from: ${Object.keys(TARGETS).join(', ')}.`);
  const output = path.join(ROOT, 'dist', name);
  const stampFile = path.join(ROOT, '.cache', `${name}.built`);
  const stamp = fingerprint(target.source);
  if (existsSync(output) && existsSync(stampFile) && readFileSync(stampFile, 'utf8') === stamp) return;

  console.log(`Building ${name}…`);
  for (const stale of [stampFile, output]) rmSync(stale, { recursive: true, force: true });
  await target.make();
  mkdirSync(path.dirname(stampFile), { recursive: true });
  writeFileSync(stampFile, stamp);
}

main(async () => {
  const named = process.argv.slice(2);
  await Promise.all((named.length > 0 ? named : Object.keys(TARGETS)).map(buildIfStale));
});
