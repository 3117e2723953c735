import { checkWith, type ErrorCode, type StaffFaults, type z } from '@doors/domain';

/** A request that the server turns down. Thrown anywhere, it is answered as `{error, fields, ...detail}`. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: ErrorCode,
    readonly fields: StaffFaults = {},
    readonly detail: object = {},
  ) {
    super(code);
  }
}

/** The parsed input, or a 422 that names each faulty field. */
export function parseOrThrow<S extends z.ZodType>(schema: S, input: unknown): z.output<S> {
  const checked = checkWith(schema, input);
  if (!checked.ok) throw new HttpError(422, 'invalid', checked.fields);
  return checked.value;
}

export const messageOf = (error: unknown) => (error instanceof Error ? error.message : String(error));

/** The `code` that Node, SQLite and nodemailer put on their errors. */
export const codeOf = (error: unknown) => String((error as { code?: unknown } | null)?.code ?? '');
