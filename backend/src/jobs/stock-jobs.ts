import { mediaStore } from '../services/media';
import { saveStockArt, saveStockHandle } from '../stock';

export const stockJobs = {
  drawStockArt: (dataFolder: string) => saveStockArt(mediaStore(dataFolder).saveMedia),
  drawStockHandle: (dataFolder: string) => saveStockHandle(mediaStore(dataFolder).saveMedia),
};
