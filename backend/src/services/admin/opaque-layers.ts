import type { ListName, OverlayKind } from '@doors/domain';
import { runPictureJob } from '../../jobs';
import type { MediaStore } from '../media';
import { throwIfFaults } from './checks';

interface Overlay {
  field: string;
  kind: OverlayKind;
  url: unknown;
}

function overlayOf(list: ListName, record: unknown): Overlay | undefined {
  const { reliefUrl, layerUrl, kind } = (record ?? {}) as Record<string, unknown>;
  if (list === 'models') return { field: 'reliefUrl', kind: 'relief', url: reliefUrl };
  if (list === 'products') return { field: 'layerUrl', kind: 'handle', url: layerUrl };
  if (list === 'options' && (kind === 'casing' || kind === 'decor')) return { field: 'layerUrl', kind, url: layerUrl };
  return undefined;
}

/** Refuses a record that gains a layer through which no finish would show. One that it already held stays valid. */
export async function refuseOpaqueLayer(media: MediaStore, list: ListName, body: unknown, stored?: unknown) {
  const overlay = overlayOf(list, body);
  if (!overlay) return;
  const { field, kind, url } = overlay;
  const held = overlayOf(list, stored);
  const isPicture = typeof url === 'string' && media.hasMedia(url) && !url.endsWith('.pdf');
  if (!isPicture || (held?.url === url && held.kind === kind)) return;
  if (await runPictureJob('isOpaque', await media.readMedia(url), kind)) throwIfFaults({ [field]: `opaque_${kind}` });
}
