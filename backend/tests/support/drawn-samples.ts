import type { DraftLists, Language } from '@doors/domain';
import { build } from 'esbuild';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { dependencies } from '../../../package.json';
import { MEDIA_FOLDER } from '../../src/services/media';
import { cachedFolder } from './cached-folder';
import { spawnCommand } from './server-process';

const ROOT = path.join(__dirname, '..', '..', '..');

/**
 * What `buildSampleCatalog` makes. That takes a minute of a core, and longer inside Jest, so it runs as a program of
 * its own, and Jest and the browser tests share the result until the code that draws it changes.
 */
export async function drawnSamples(modelCount: number, language: Language = 'en') {
  const { outputFiles } = await build({
    absWorkingDir: ROOT,
    entryPoints: [path.join(__dirname, 'draw-samples.ts')],
    bundle: true,
    platform: 'node',
    external: Object.keys(dependencies),
    write: false,
  });
  const program = outputFiles[0].contents;
  const madeBy = [program, readFileSync(path.join(ROOT, 'package-lock.json'))];
  const folder = await cachedFolder({ kind: 'samples', madeBy, variant: `${modelCount}-${language}` }, async (into) => {
    const file = path.join(into, 'draw-samples.js');
    writeFileSync(file, program);
    const { exited, output } = spawnCommand([process.execPath, file, into, String(modelCount), language], {});
    if ((await exited) !== 0) throw new Error(`The samples could not be drawn:\n${output()}`);
  });
  const lists: DraftLists = JSON.parse(readFileSync(path.join(folder, 'lists.json'), 'utf8'));
  const mediaFolder = path.join(folder, MEDIA_FOLDER);
  const files = readdirSync(mediaFolder).map((name) => [`/media/${name}`, readFileSync(path.join(mediaFolder, name))]);
  return { lists, mediaFolder, files: new Map(files as [url: string, bytes: Buffer][]) };
}
