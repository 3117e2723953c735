import {
  LIST_SCHEMAS,
  MECHANISMS,
  shopSettingsSchema,
  usualFigures,
  z,
  type ListName,
  type RecordOf,
} from '@doors/domain';
import { randomBytes } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { parseOrThrow, HttpError } from '../../http-error';
import type { Services } from '../index';
import { releaseFiles } from '../unused-media';
import { found, throwIfFaults, requireCurrent } from './checks';
import { withOmittedFields } from './omitted-fields';
import { refuseOpaqueLayer } from './opaque-layers';
import { fileFaults } from './record-files';
import { applyRules } from './record-rules';

const anyRecord = z.record(z.string(), z.unknown());
type Fields = z.infer<typeof anyRecord>;

/** The admin page opens its form for a new record at `/LIST/create`. */
const RESERVED_ID = 'create';

export const newRecordId = () => randomBytes(8).toString('hex');

const newSystemSchema = z.object({ mechanism: z.enum(MECHANISMS), figures: anyRecord.default({}) });

/** A new door system's figures start from those that suit its mechanism. */
function withUsualFigures(fields: Fields): Fields {
  const system = newSystemSchema.safeParse(fields).data;
  return system ? { ...fields, figures: { ...usualFigures(system.mechanism), ...system.figures } } : fields;
}

/** Whatever waits comes first, so that no other request can come between a check and its write. */
export function catalogEdits({ catalog, media, stock }: Services) {
  async function withArt(list: ListName, fields: Fields, stored?: object): Promise<Fields> {
    await refuseOpaqueLayer(media, list, fields, stored);
    const lacksHandle = list === 'models' && fields.handleAt && !fields.handleUrl;
    return lacksHandle ? { ...fields, handleUrl: await stock.handleUrl() } : fields;
  }

  function checked<L extends ListName>(list: L, fields: Fields, stored?: RecordOf<L>): RecordOf<L> {
    const given = { ...fields, isSample: false, patented: false, tested: false };
    const record = parseOrThrow(LIST_SCHEMAS[list], given) as RecordOf<L>;
    throwIfFaults(fileFaults(record, stored, media));
    return applyRules(list, record, catalog);
  }

  return {
    async create(list: ListName, body: unknown) {
      const fields = await withArt(list, withUsualFigures(parseOrThrow(anyRecord, body)));
      const id = fields.id ?? newRecordId();
      if (id === RESERVED_ID) throwIfFaults({ id: 'invalid' });
      if (typeof id === 'string' && catalog.get(list, id)) throw new HttpError(409, 'conflict', { id: 'invalid' });
      return catalog.put(list, checked(list, { ...fields, id, updatedAt: new Date().toISOString() }));
    },

    /** A sample that is changed becomes the staff's own; one that is saved as it was stays a sample. */
    async update(list: ListName, id: string, body: unknown) {
      const opened = found(catalog.get(list, id));
      const fields = await withArt(list, withOmittedFields(list, parseOrThrow(anyRecord, body), opened), opened);
      if ((fields.id ?? id) !== id) throwIfFaults({ id: 'invalid' });
      const stored = found(catalog.get(list, id));
      requireCurrent(stored, fields.updatedAt);
      // What an older release stored may break a newer rule, which is no reason to refuse leaving it as it is.
      if (JSON.stringify(LIST_SCHEMAS[list].safeParse(fields).data) === JSON.stringify(stored)) return stored;
      const record = checked(list, { ...fields, id }, stored);
      if (isDeepStrictEqual({ ...record, isSample: stored.isSample }, { ...stored })) return stored;
      releaseFiles(media, stored, record);
      return catalog.put(list, record);
    },

    updateSettings(body: unknown) {
      const fields = withOmittedFields('settings', parseOrThrow(anyRecord, body), catalog.settings);
      requireCurrent(catalog.settings, fields.updatedAt);
      catalog.write({ settings: parseOrThrow(shopSettingsSchema, fields) });
      return catalog.settings;
    },
  };
}
