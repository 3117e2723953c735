import {
  article,
  calendarDate,
  gallery,
  mediaUrl,
  optionalText,
  recordBase,
  recordId,
  roubles,
  shortText,
  spanSchema,
  webUrl,
} from '../fields';
import { phoneField } from '../order/contact';
import { z } from '../validation';

export const productSchema = recordBase.extend({
  categoryId: recordId,
  name: shortText,
  article,
  price: roubles.min(1),
  images: gallery,
  description: optionalText(5000),
  /** As a fitting: how many one door takes. */
  perDoor: z.int().min(1).max(50).default(1),
  /** A double door takes twice as many. */
  perLeaf: z.boolean().default(false),
  /** The walls that it suits, if that matters. */
  wallMm: spanSchema.nullable().default(null),
  /** A handle's picture, drawn on the door in place of the model's own. */
  layerUrl: mediaUrl.nullable().default(null),
});
export type Product = z.infer<typeof productSchema>;

export const categorySchema = recordBase.extend({
  name: shortText,
  sort: z.int().min(0).max(100_000).default(0),
  /** Its products are fittings, with a row in the configurator. */
  offeredWithDoor: z.boolean().default(false),
});
export type ProductCategory = z.infer<typeof categorySchema>;

export const storeSchema = recordBase.extend({
  name: shortText,
  city: shortText,
  address: optionalText(300),
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
  hours: shortText,
  phone: phoneField,
});
export type Store = z.infer<typeof storeSchema>;

export const newsItemSchema = recordBase.extend({
  title: shortText,
  date: calendarDate,
  coverUrl: mediaUrl,
  body: z.string().trim().min(1).max(20_000),
});
export type NewsItem = z.infer<typeof newsItemSchema>;

export const socialLinkSchema = recordBase.extend({ network: shortText, url: webUrl });
export type SocialLink = z.infer<typeof socialLinkSchema>;

export const appVersion = z
  .string()
  .trim()
  .regex(/^(0|[1-9]\d{0,5})\.(0|[1-9]\d{0,5})\.(0|[1-9]\d{0,5})$/);

export const catalogSettingsSchema = z.object({
  privacyPolicyUrl: webUrl.nullable().default(null),
  /** How much wider and taller than the leaf a wall opening must be. */
  widthAllowance: spanSchema.default({ min: 80, max: 100 }),
  heightAllowance: spanSchema.default({ min: 50, max: 80 }),
  /** What a door's price includes, shown beside it. When empty, the app says "Leaf and casing". */
  priceCovers: optionalText(80),
});
export type CatalogSettings = z.infer<typeof catalogSettingsSchema>;

/** The one record that staff edit: the settings, and the oldest app that may still order. */
export const shopSettingsSchema = catalogSettingsSchema.extend({ minAppVersion: appVersion.default('1.0.0') });
export type ShopSettings = z.infer<typeof shopSettingsSchema>;
