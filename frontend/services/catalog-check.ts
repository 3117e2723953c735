import {
  catalogReplySchema,
  catalogSettingsSchema,
  checkWith,
  LIST_NAMES,
  LIST_SCHEMAS,
  z,
  type CatalogReply,
  type ListName,
} from '@doors/domain';
import { inTurns } from './in-turns';
import { logger } from './logger';

const anyRecords = z.array(z.unknown());
const envelopeSchema = catalogReplySchema.extend({
  ...(Object.fromEntries(LIST_NAMES.map((list) => [list, anyRecords])) as Record<ListName, typeof anyRecords>),
  settings: z.record(z.string(), z.unknown()),
  deleted: z.record(z.string(), z.array(z.coerce.string())),
});

/** A setting that cannot be read gets its default. */
function checkSettings(settings: Record<string, unknown>) {
  const faulty = catalogSettingsSchema.safeParse(settings).error?.issues.map(({ path }) => String(path[0])) ?? [];
  if (faulty.length > 0) logger.warn('Left out unreadable settings', faulty);
  return catalogSettingsSchema.parse({ ...settings, ...Object.fromEntries(faulty.map((name) => [name, undefined])) });
}

/**
 * Throws unless `body` is a catalog reply. A record that fails its schema costs only itself: it is logged and counts as
 * deleted, so that an older copy of it cannot stay on with an old price.
 */
export async function checkCatalogReply(body: unknown): Promise<CatalogReply> {
  const reply = envelopeSchema.parse(body);
  for (const list of LIST_NAMES) {
    const keepIfSound = (record: unknown) => {
      const checked = checkWith(LIST_SCHEMAS[list], record);
      if (checked.ok) return [checked.value];
      const id = String(Object(record).id);
      logger.warn(`Left out the unreadable record ${list}/${id}`, JSON.stringify(checked.fields));
      (reply.deleted[list] ??= []).push(id);
      return [];
    };
    reply[list] = (await inTurns(reply[list], (records) => records.flatMap(keepIfSound))).flat();
  }
  return { ...reply, settings: checkSettings(reply.settings) } as CatalogReply;
}
