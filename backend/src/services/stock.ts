import type { StockArt } from '@doors/domain';
import { version } from '../../package.json';
import { STORED_MEDIA_URL } from '../db/media-urls';
import type { Meta } from '../db/meta';
import { runPictureJob } from '../jobs';
import { mediaStore } from './media';

const KEY = 'stock';

export type StockService = ReturnType<typeof stockService>;

/** Stock art is drawn when it is first asked for, and again by a new release or if its files are lost. */
export function stockService(meta: Meta, dataFolder: string) {
  const { hasMedia } = mediaStore(dataFolder);
  let drawing: Promise<StockArt> | undefined;

  function stored(): StockArt | undefined {
    const json = meta.get(KEY) ?? 'null';
    const kept = JSON.parse(json) as { version: string; art: StockArt } | null;
    return kept?.version === version && json.match(STORED_MEDIA_URL)?.every(hasMedia) ? kept.art : undefined;
  }

  async function draw(): Promise<StockArt> {
    try {
      const art = await runPictureJob('drawStockArt', dataFolder);
      meta.set(KEY, JSON.stringify({ version, art }));
      return art;
    } finally {
      drawing = undefined;
    }
  }

  return {
    art: async () => stored() ?? (drawing ??= draw()),
    /** Does not wait for the rest to be drawn. */
    handleUrl: async () => stored()?.handleUrl ?? runPictureJob('drawStockHandle', dataFolder),
  };
}
