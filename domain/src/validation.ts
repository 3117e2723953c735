import * as z from './zod';

/** Why one field was refused. Servers send these codes and clients put them into words. */
export const FIELD_CODES = [
  'required',
  'invalid',
  'too_long',
  'too_small',
  'too_big',
  'whole_number',
  'name_length',
  'message_length',
  'comment_length',
  'address_length',
  'phone_invalid',
  'email_invalid',
  'contact_invalid',
  'url_invalid',
  'date_invalid',
  'delivery_city',
  'address_required',
  'quantity_range',
  'too_many_lines',
  'model_removed',
  'product_removed',
  'color_unavailable',
  'casing_unavailable',
  'decor_unavailable',
  'glass_unavailable',
  'size_unavailable',
  'custom_size_not_allowed',
  'double_not_allowed',
  'fitting_unavailable',
  'fitting_twice',
  'room_length',
  'town_length',
  'width_range',
  'height_range',
  'option_unknown',
  'range_reversed',
] as const;
export type FieldCode = (typeof FIELD_CODES)[number];
export type FieldErrors = Record<string, FieldCode>;

export const asFieldCode = (text: unknown): FieldCode => FIELD_CODES.find((code) => code === text) ?? 'invalid';

// Every zod message is a field code, so that a form and the server name a fault alike.
z.config({
  // zod would compile parsers with `eval`, which our pages' security policy forbids.
  jitless: 'document' in globalThis,
  customError: (issue): FieldCode => {
    if (issue.input === undefined || issue.input === null || issue.input === '') return 'required';
    if (issue.code === 'too_small') return issue.origin === 'array' ? 'required' : 'too_small';
    if (issue.code === 'too_big') return issue.origin === 'string' || issue.origin === 'array' ? 'too_long' : 'too_big';
    if (issue.code === 'invalid_type' && issue.expected === 'int') return 'whole_number';
    return 'invalid';
  },
});

export { z };

export type Checked<T> = { ok: true; value: T } | { ok: false; fields: FieldErrors };

/** Parses `input`, or gives the first fault of each field by its dotted path (`body` for the whole). */
export function checkWith<S extends z.ZodType>(schema: S, input: unknown): Checked<z.output<S>> {
  const result = schema.safeParse(input);
  if (result.success) return { ok: true, value: result.data };
  const fields: FieldErrors = {};
  for (const issue of result.error.issues) fields[issue.path.join('.') || 'body'] ??= asFieldCode(issue.message);
  return { ok: false, fields };
}

export const errorReplySchema = z.object({ error: z.string(), fields: z.record(z.string(), z.string()).default({}) });
