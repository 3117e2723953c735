// A program that draws a sample catalog into a folder: `draw-samples <folder> <models> <language>`.
import type { Language } from '@doors/domain';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { buildSampleCatalog } from '../../src/sample';
import { mediaStore } from '../../src/services/media';

const [folder, models, language] = process.argv.slice(2);
const { saveMedia } = mediaStore(folder);

void buildSampleCatalog({ modelCount: Number(models), language: language as Language, saveMedia }).then((lists) =>
  writeFileSync(path.join(folder, 'lists.json'), JSON.stringify(lists)),
);
