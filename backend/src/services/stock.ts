import type { StockArt } from '@doors/domain';
import { version } from '../../package.json';
import type { Meta } from '../db/meta';
import { runJob } from '../jobs';

const KEY = 'stock';

export type StockService = ReturnType<typeof stockService>;

/** Stock art is drawn when it is first asked for, and once more by each release, which may have added to it. */
export function stockService(meta: Meta, dataFolder: string) {
  let drawing: Promise<StockArt> | undefined;

  function stored(): StockArt | undefined {
    const kept = JSON.parse(meta.get(KEY) ?? 'null') as { version: string; art: StockArt } | null;
    return kept?.version === version ? kept.art : undefined;
  }

  async function draw(): Promise<StockArt> {
    try {
      const art = await runJob('drawStockArt', dataFolder);
      meta.set(KEY, JSON.stringify({ version, art }));
      return art;
    } finally {
      drawing = undefined;
    }
  }

  return {
    art: async () => stored() ?? (drawing ??= draw()),
    /** Does not wait for the rest to be drawn. */
    handleUrl: async () => stored()?.handleUrl ?? runJob('drawStockHandle', dataFolder),
  };
}
