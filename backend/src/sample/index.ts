import type { DraftLists, Language } from '@doors/domain';
import { sampleDoors } from './doors';
import type { SampleMedia, SaveMedia } from './kit';
import { sampleNews } from './news';
import { sampleProducts } from './products';
import { SAMPLE_LINKS, sampleStores } from './stores';
import { sampleSystems } from './systems';

interface SampleOrder {
  modelCount: number;
  language?: Language;
  saveMedia: SaveMedia;
}

/** Keeps what it saves, so that later pictures can be made from earlier ones. */
function remembering(save: SaveMedia): SampleMedia {
  const saved = new Map<string, Buffer>();
  return {
    async saveMedia(bytes, extension) {
      const url = await save(bytes, extension);
      saved.set(url, bytes);
      return url;
    },
    async readMedia(url) {
      const bytes = saved.get(url);
      if (!bytes) throw new Error(`${url} is not a sample file.`);
      return bytes;
    },
  };
}

const unstamped = <T extends { updatedAt: string }>(records: T[]) => records.map(({ updatedAt, ...draft }) => draft);

/** A whole invented catalog with its pictures, the same every time. With no models there is nothing at all. */
export async function buildSampleCatalog({ modelCount, language = 'en', saveMedia }: SampleOrder): Promise<DraftLists> {
  if (modelCount < 1) {
    return {
      models: [],
      options: [],
      products: [],
      categories: [],
      doorSystems: [],
      stores: [],
      news: [],
      socialLinks: [],
    };
  }
  const media = remembering(saveMedia);
  const kit = { ...media, language, ...(await sampleDoors(modelCount, media, language)) };
  const [doorSystems, goods, news] = await Promise.all([sampleSystems(kit), sampleProducts(kit), sampleNews(kit)]);
  return {
    models: unstamped(kit.models),
    options: unstamped(kit.options),
    ...goods,
    doorSystems,
    stores: sampleStores(language),
    news,
    socialLinks: SAMPLE_LINKS,
  };
}
