import {
  finishRequestSchema,
  mediaUrl,
  OPTION_KINDS,
  reliefRequestSchema,
  z,
  type ReliefReply,
  type UploadReply,
} from '@doors/domain';
import { HttpError, parseOrThrow } from '../../http-error';
import { runPictureJob } from '../../jobs';
import type { MediaStore } from '../media';
import { throwIfFaults } from './checks';
import { fileFaults } from './record-files';

const swatchRequestSchema = z.object({ layerUrl: mediaUrl, kind: z.enum(OPTION_KINDS) });
const flipRequestSchema = z.object({ layerUrl: mediaUrl });

/** Makes layers and swatches from pictures that staff have uploaded. */
export function layerMaker(media: MediaStore) {
  function read(field: 'layerUrl' | 'imageUrl', url: string): Promise<Buffer> {
    throwIfFaults(fileFaults({ [field]: url }, undefined, media));
    return media.readMedia(url);
  }
  const store = async (bytes: Buffer): Promise<UploadReply> => ({ url: await media.saveMedia(bytes, 'webp') });

  return {
    async relief(body: unknown): Promise<ReliefReply> {
      const { imageUrl, ...marks } = parseOrThrow(reliefRequestSchema, body);
      const { layer, ...found } = await runPictureJob('makeRelief', await read('imageUrl', imageUrl), marks);
      return { reliefUrl: (await store(layer)).url, ...found };
    },

    async finish(body: unknown) {
      const { color, imageUrl, patch, turned } = parseOrThrow(finishRequestSchema, body);
      if (imageUrl)
        return store(await runPictureJob('finishFromPatch', await read('imageUrl', imageUrl), patch, turned));
      if (color) return store(await runPictureJob('finishFromColor', color));
      throw new HttpError(422, 'invalid', { color: 'required' });
    },

    async swatch(body: unknown) {
      const { layerUrl, kind } = parseOrThrow(swatchRequestSchema, body);
      return store(await runPictureJob('makeSwatch', await read('layerUrl', layerUrl), kind));
    },

    async flipped(body: unknown) {
      const { layerUrl } = parseOrThrow(flipRequestSchema, body);
      return store(await runPictureJob('flipLayer', await read('layerUrl', layerUrl)));
    },
  };
}
