import {
  calendarDate,
  gallery,
  mediaUrl,
  millimetres,
  optionalText,
  recordBase,
  roubles,
  shortText,
  spanSchema,
  webUrl,
} from '../fields';
import { z } from '../validation';

export const MECHANISMS = ['wall_sliding', 'pocket', 'roto', 'bifold', 'pivot', 'other'] as const;
export type Mechanism = (typeof MECHANISMS)[number];

export const PATENT_KINDS = ['invention', 'utility_model', 'design'] as const;
export const PATENT_STATUSES = ['pending', 'granted', 'lapsed'] as const;

const evidence = z.object({ documentUrl: mediaUrl.nullable().default(null), isSample: z.boolean().default(false) });

export const patentSchema = evidence
  .extend({
    title: shortText,
    number: shortText,
    office: shortText,
    kind: z.enum(PATENT_KINDS),
    holder: shortText,
    status: z.enum(PATENT_STATUSES),
    filedOn: calendarDate,
    /** The last day in force. Only an application may lack one. */
    expiresOn: calendarDate.nullable().default(null),
    /** What is new, in plain words. */
    protects: z.string().trim().max(1000).nullable().default(null),
    /** Its entry in the patent office's register. */
    registerUrl: webUrl.nullable().default(null),
  })
  .refine((patent) => patent.status !== 'granted' || patent.expiresOn, { path: ['expiresOn'], error: 'required' })
  .refine((patent) => !patent.expiresOn || patent.expiresOn >= patent.filedOn, {
    path: ['expiresOn'],
    error: 'range_reversed',
  });
export type Patent = z.infer<typeof patentSchema>;

export const testReportSchema = evidence.extend({
  subject: shortText,
  standard: shortText,
  specimen: shortText,
  result: z.string().trim().min(1).max(1000),
  passed: z.boolean(),
  cycles: z.int().min(1).max(100_000_000).nullable().default(null),
  laboratory: shortText,
  isIndependent: z.boolean(),
  reportNumber: shortText,
  testedOn: calendarDate,
});
export type TestReport = z.infer<typeof testReportSchema>;

/** Opening minus leaf. It is negative where the leaf overlaps the wall, as a wall-sliding one does. */
const allowance = z.int().min(-500).max(500);

export const systemFiguresSchema = z.object({
  leafWidthMm: spanSchema.default({ min: 600, max: 900 }),
  leafHeightMm: spanSchema.default({ min: 1900, max: 2300 }),
  widthAllowanceMm: allowance.default(90),
  heightAllowanceMm: allowance.default(70),
  passageLostMm: millimetres.default(0),
  minWallThicknessMm: millimetres.default(0),
  maxLeafWeightKg: z.int().min(1).max(1000).nullable().default(null),
  pivotOffsetMm: millimetres.max(500).default(0),
});
export type SystemFigures = z.infer<typeof systemFiguresSchema>;

/** Such as an installation sheet. */
const systemDocumentSchema = z.object({ title: shortText, url: mediaUrl, isSample: z.boolean().optional() });
export type SystemDocument = z.infer<typeof systemDocumentSchema>;

export const doorSystemSchema = recordBase.extend({
  name: shortText,
  summary: optionalText(300),
  description: optionalText(10_000),
  images: gallery,
  benefits: z.array(shortText).max(20).default([]),
  suitedTo: z.array(shortText).max(20).default([]),
  mechanism: z.enum(MECHANISMS).default('other'),
  figures: systemFiguresSchema.prefault({}),
  /** The system alone, without the door. */
  priceFrom: roubles.min(1).nullable().default(null),
  warrantyMonths: z.int().min(1).max(600).nullable().default(null),
  documents: z.array(systemDocumentSchema).max(30).default([]),
  patents: z.array(patentSchema).max(30).default([]),
  tests: z.array(testReportSchema).max(30).default([]),
  /** Set by the server from `claimsOf`. A screen asks `claimsOf` again, since a cached value can expire. */
  patented: z.boolean().default(false),
  tested: z.boolean().default(false),
});
export type DoorSystem = z.infer<typeof doorSystemSchema>;
