import {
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
  price: roubles.min(1),
  images: gallery,
  description: optionalText(5000),
});
export type Product = z.infer<typeof productSchema>;

export const categorySchema = recordBase.extend({ name: shortText, sort: z.int().min(0).max(100_000).default(0) });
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
  widthAllowance: spanSchema.default({ min: 80, max: 90 }),
  heightAllowance: spanSchema.default({ min: 60, max: 70 }),
});
export type CatalogSettings = z.infer<typeof catalogSettingsSchema>;

/** The one record that staff edit: the settings, and the oldest app that may still order. */
export const shopSettingsSchema = catalogSettingsSchema.extend({ minAppVersion: appVersion.default('1.0.0') });
export type ShopSettings = z.infer<typeof shopSettingsSchema>;
