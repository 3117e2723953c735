import { cpSync } from 'node:fs';
import { readConfig } from '../../backend/src/config';
import { openServices } from '../../backend/src/services';
import { drawnSamples } from '../../backend/tests/support/drawn-samples';
import { filledDataFolder, SAMPLE_MODELS } from './shop-process';

/** The 5,000 models that Jest checks begin with the usual sample range, and the rest only repeat its pictures. */
async function putSamples(DATA_DIR: string) {
  const { lists, mediaFolder } = await drawnSamples(5000);
  const { catalog, media, close } = openServices(readConfig({ DATA_DIR }));
  cpSync(mediaFolder, media.folder, { recursive: true });
  catalog.write({ put: { ...lists, models: lists.models.slice(0, Number(SAMPLE_MODELS)) } });
  await close();
}

/** Fills the sample catalog once, before the workers all want a copy of it. */
export default async function globalSetup() {
  await filledDataFolder(SAMPLE_MODELS, putSamples);
}
