import type { DraftLists } from '@doors/domain';
import { fork } from 'node:child_process';
import type { ServerConfig } from '../config';
import type { Services } from '../services';
import { mediaStore } from '../services/media';

export const DRAW_COMMAND = 'draw-samples';

/** Runs in the child process. It writes only media, so one that outlives a killed server can do no harm. */
export async function drawSamples({ dataFolder, sampleModels, sampleLanguage }: ServerConfig): Promise<void> {
  process.once('disconnect', () => process.exit());
  const { buildSampleCatalog } = await import('../sample');
  const { saveMedia } = mediaStore(dataFolder);
  process.send?.(await buildSampleCatalog({ modelCount: sampleModels, language: sampleLanguage, saveMedia }));
}

/** Drawing takes far more memory than serving does, and only the end of a process gives all of it back. */
function drawInChild(cliFile: string): Promise<DraftLists> {
  const child = fork(cliFile, [DRAW_COMMAND], { env: { ...process.env, UV_THREADPOOL_SIZE: '4' } });
  return new Promise((resolve, reject) => {
    child.once('message', (lists) => {
      resolve(lists as DraftLists);
      child.disconnect();
    });
    child.once('error', reject);
    child.once('exit', () =>
      reject(new Error('The sample catalog could not be drawn. SAMPLE_MODELS=0 starts without it.')),
    );
  });
}

/** One write fills the catalog and marks the database as no longer new, so it happens whole and only once. */
export async function fillIfNew({ catalog, config, log }: Services, cliFile: string): Promise<void> {
  if (!catalog.isNew) return;
  if (config.sampleModels === 0) return catalog.write({});
  log(`Filling the new database with a sample catalog of ${config.sampleModels} models…`);
  catalog.write({ put: await drawInChild(cliFile) });
}
