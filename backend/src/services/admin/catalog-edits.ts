import {
  LIST_SCHEMAS,
  modelFaults,
  shopSettingsSchema,
  z,
  type DoorOption,
  type ListName,
  type RecordOf,
} from '@doors/domain';
import { randomBytes } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { parseOrThrow, HttpError } from '../../http-error';
import type { Services } from '../index';
import { modelsOffering } from './catalog-lists';
import { applyRules, fileFaults } from './record-rules';
import { found, inUse, throwIfFaults, requireCurrent } from './checks';

const anyRecord = z.record(z.string(), z.unknown());

/** The admin page opens its form for a new record at `/LIST/create`. */
const RESERVED_ID = 'create';

/** Nothing here awaits, so no other request can come between a check and its write. */
export function catalogEdits({ catalog, media }: Services) {
  function checked<L extends ListName>(list: L, fields: object, stored?: RecordOf<L>): RecordOf<L> {
    const given = { ...fields, isSample: false, patented: false, tested: false };
    const record = parseOrThrow(LIST_SCHEMAS[list], given) as RecordOf<L>;
    throwIfFaults(fileFaults(record, stored, media));
    return applyRules(list, record, catalog);
  }

  function removeOption({ id, kind }: DoorOption, detach: boolean): void {
    const field = `${kind}Ids` as const;
    const models = modelsOffering(catalog, id).map((model) => ({
      ...model,
      [field]: model[field].filter((other) => other !== id),
    }));
    const stranded = models.filter((model) => modelFaults(model, catalog.index)[field]);
    if (stranded.length > 0 || (models.length > 0 && !detach)) throw inUse(models, stranded);
    catalog.write({ put: { models }, remove: { options: [id] } });
  }

  return {
    create(list: ListName, body: unknown) {
      const fields = parseOrThrow(anyRecord, body);
      const id = fields.id ?? randomBytes(8).toString('hex');
      if (id === RESERVED_ID) throwIfFaults({ id: 'invalid' });
      if (typeof id === 'string' && catalog.get(list, id)) throw new HttpError(409, 'conflict', { id: 'invalid' });
      return catalog.put(list, checked(list, { ...fields, id, updatedAt: new Date().toISOString() }));
    },

    /** A sample that is changed becomes the staff's own; one that is saved as it was stays a sample. */
    update(list: ListName, id: string, body: unknown) {
      const stored = found(catalog.get(list, id));
      const fields = parseOrThrow(anyRecord, body);
      if ((fields.id ?? id) !== id) throwIfFaults({ id: 'invalid' });
      requireCurrent(stored, fields.updatedAt);
      const record = checked(list, { ...fields, id }, stored);
      return isDeepStrictEqual({ ...record, isSample: stored.isSample }, { ...stored })
        ? stored
        : catalog.put(list, record);
    },

    /** `detach` agrees to taking an option away from the models that can do without it. */
    remove(list: ListName, id: string, detach: boolean) {
      const stored = found(catalog.get(list, id));
      const products = list === 'categories' ? catalog.list('products').filter((one) => one.categoryId === id) : [];
      if (products.length > 0) throw inUse(products, products);
      if ('priceDelta' in stored) removeOption(stored, detach);
      else catalog.remove(list, id);
      return stored;
    },

    updateSettings(body: unknown) {
      const fields = parseOrThrow(anyRecord, body);
      requireCurrent(catalog.settings, fields.updatedAt);
      catalog.write({ settings: parseOrThrow(shopSettingsSchema, fields) });
      return catalog.settings;
    },
  };
}
