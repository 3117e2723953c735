import type { z } from '@doors/domain';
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

/** A field code, followed by the limit that was passed, if one was: `too_long:200`. */
function messageOf(issue: z.core.$ZodIssue): string {
  if (issue.code === 'too_small' && issue.message === 'too_small') return `too_small:${issue.minimum}`;
  if (issue.code !== 'too_big' || !issue.message.startsWith('too_')) return issue.message;
  return `${issue.origin === 'array' ? 'too_many' : issue.message}:${issue.maximum}`;
}

/** Checks a form with a domain schema. What it gives has every field, so that an emptied one is saved as empty. */
export const resolverFor =
  (schema: z.ZodType, moreFaults?: MoreFaults): Resolver =>
  (values) => {
    const filled = withoutBlanks(values) as FieldValues;
    const { data, error } = schema.safeParse({ ...UNSAVED, ...filled });
    const issues = (error?.issues ?? []).map((issue) => [issue.path.join('.'), messageOf(issue)] as const);
    const faults = [...Object.entries(moreFaults?.(values) ?? {}), ...issues.reverse()];
    const errors: FieldErrors = {};
    for (const [path, message] of faults) set(errors, path, { type: 'schema', message });
    const record = { ...(data as FieldValues), id: filled.id, updatedAt: filled.updatedAt };
    return faults.length === 0 ? { values: record, errors: {} } : { values: {}, errors };
  };

/** Their version of a record, with each field that I changed since `opened` laid over it. */
export function mergeEdits(opened: FieldValues, mine: FieldValues, theirs: FieldValues): FieldValues {
  const changed = Object.entries(mine).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(opened[name]),
  );
  return { ...theirs, ...Object.fromEntries(changed) };
}
