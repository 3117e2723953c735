import { areaSchema, type Area, type Pane, type Point } from '../catalog/door-records';
import { mediaUrl } from '../fields';
import { z } from '../validation';

/** `heavyPixels` is for AVIF and 16-bit interlaced PNG, which take several times the memory to read. */
export const UPLOAD_LIMITS = { bytes: 20 * 1024 * 1024, pixels: 50_000_000, heavyPixels: 16_000_000 };

/** The layers that are drawn over the finish, and so must be mostly transparent. */
export const OVERLAY_KINDS = ['relief', 'casing', 'decor', 'handle'] as const;
export type OverlayKind = (typeof OVERLAY_KINDS)[number];

/** What an upload is for, which decides its stored size and its checks. A `document` may be a PDF. */
export const UPLOAD_PURPOSES = ['picture', 'layer', 'document', ...OVERLAY_KINDS] as const;
export type UploadPurpose = (typeof UPLOAD_PURPOSES)[number];

export interface UploadReply {
  url: string;
}

export const WHOLE_AREA: Area = { x: 0, y: 0, width: 1, height: 1 };

/** A color, or a patch of a photo. A `turned` patch has its grain running across. */
export const finishRequestSchema = z.object({
  color: z
    .string()
    .regex(/^#[\da-f]{6}$/i)
    .optional(),
  imageUrl: mediaUrl.optional(),
  patch: areaSchema.default(WHOLE_AREA),
  turned: z.boolean().default(false),
});
export type FinishRequest = z.input<typeof finishRequestSchema>;

/** A relief and its panes that some model already uses. */
export interface LeafDesign {
  id: string;
  reliefUrl: string;
  panes: Pane[];
  handleAt?: Point | null;
  modelName: string;
}

export type ArtFieldCode = 'file_unknown' | 'picture_needed' | `opaque_${OverlayKind}`;

export type ArtErrorCode =
  | 'door_not_found'
  | `opaque_${OverlayKind}`
  | 'upload_missing'
  | 'upload_not_image'
  | 'upload_heic'
  | 'upload_damaged'
  | 'upload_bad_pdf'
  | 'upload_too_many_pixels';
