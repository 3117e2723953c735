import { checkWith, type z } from '@doors/domain';
import { set, type FieldErrors, type FieldValues, type Resolver } from 'react-hook-form';

/** Leaves out emptied fields and blank lines, so that the schema's defaults and "required" apply to them. */
function withoutBlanks(value: unknown): unknown {
  if (Array.isArray(value)) return value.filter((item) => typeof item !== 'string' || item.trim()).map(withoutBlanks);
  if (typeof value !== 'object' || value === null) return value;
  const filled = Object.entries(value).filter(([, field]) => field !== null);
  return Object.fromEntries(filled.map(([name, field]) => [name, withoutBlanks(field)]));
}

/** The server gives a new record these. */
const UNSAVED = { id: 'new', updatedAt: new Date(0).toISOString() };

export type MoreFaults = (values: FieldValues) => Record<string, string>;

/** Checks a form with a domain schema. Each error's message is its field code. */
export const resolverFor =
  (schema: z.ZodType, moreFaults?: MoreFaults): Resolver =>
  (values) => {
    const filled = withoutBlanks(values) as FieldValues;
    const checked = checkWith(schema, { ...UNSAVED, ...filled });
    const faults = Object.entries({ ...moreFaults?.(values), ...(checked.ok ? {} : checked.fields) });
    if (faults.length === 0) return { values: filled, errors: {} };
    const errors: FieldErrors = {};
    for (const [path, message] of faults) set(errors, path, { type: 'schema', message });
    return { values: {}, errors };
  };

/** Their version of a record, with each field that I changed since `opened` laid over it. */
export function mergeEdits(opened: FieldValues, mine: FieldValues, theirs: FieldValues): FieldValues {
  const changed = Object.entries(mine).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(opened[name]),
  );
  return { ...theirs, ...Object.fromEntries(changed) };
}
