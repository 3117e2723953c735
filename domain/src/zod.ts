// The parts of zod that the project uses. The app's bundle holds only these: see frontend/metro.trim.js.
export {
  array,
  boolean,
  coerce,
  config,
  discriminatedUnion,
  enum,
  guid,
  int,
  iso,
  literal,
  looseObject,
  number,
  object,
  partialRecord,
  preprocess,
  record,
  string,
  union,
  unknown,
} from 'zod';
export type { core, infer, input, output, ZodArray, ZodObject, ZodType } from 'zod';
