import { timestamp, z } from '@doors/domain';
import type { RequestHandler } from 'express';
import { localAddress, type ServerConfig } from '../config';
import { parseOrThrow } from '../http-error';
import type { CatalogService } from '../services/catalog';
import { PackedBody } from './packed-body';

export const catalogQuerySchema = z.object({ since: z.union([timestamp, z.literal('')], 'date_invalid').optional() });

/**
 * Phones ask from a handful of times, the recent writes, and after a bulk change each answer is as large as the catalog.
 * The bounds are for clients that ask from many.
 */
const KEPT_INCREMENTS = { count: 64, bytes: 32 * 1024 * 1024 };

export function sendCatalog(catalog: CatalogService, config: ServerConfig): RequestHandler {
  // The default is this machine's own address, which is of no use to a phone.
  const publicUrl = config.publicUrl === localAddress(config.host, config.port) ? undefined : config.publicUrl;
  const replies = new Map<string | null, PackedBody>();
  let revision = catalog.revision;

  function replyFor(since: string | undefined): PackedBody {
    if (revision !== catalog.revision) replies.clear();
    revision = catalog.revision;
    const start = catalog.startOf(since);
    const kept = replies.get(start);
    if (kept) return kept;
    const made = new PackedBody(Buffer.from(JSON.stringify({ ...catalog.reply(since), publicUrl })));
    const bytes = [...replies.values(), made].reduce((sum, reply) => sum + reply.bytes.length, 0);
    const fits = replies.size < KEPT_INCREMENTS.count && bytes <= KEPT_INCREMENTS.bytes;
    if (start === null || fits) replies.set(start, made);
    return made;
  }

  return (req, res) => {
    const reply = replyFor(parseOrThrow(catalogQuerySchema, req.query).since);
    res.setHeader('Content-Type', 'application/json; charset=utf-8');
    return reply.send(req, res);
  };
}
