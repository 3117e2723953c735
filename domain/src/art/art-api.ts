import type { Pane } from '../catalog/door-records';

export const UPLOAD_LIMITS = { bytes: 20 * 1024 * 1024, pixels: 50_000_000 };

/** The layers that are drawn over the finish, and so must be mostly transparent. */
export const OVERLAY_KINDS = ['relief', 'casing', 'decor', 'handle'] as const;
export type OverlayKind = (typeof OVERLAY_KINDS)[number];

/** What an upload is for, which decides its stored size, and whether a PDF is taken (`document`). */
export const UPLOAD_PURPOSES = ['picture', 'layer', 'document'] as const;
export type UploadPurpose = (typeof UPLOAD_PURPOSES)[number];

export interface UploadReply {
  url: string;
}

/** A relief and its panes that some model already uses. */
export interface LeafDesign {
  id: string;
  reliefUrl: string;
  panes: Pane[];
  modelName: string;
}

export type ArtFieldCode = 'file_unknown' | 'picture_needed' | `opaque_${OverlayKind}`;

export type ArtErrorCode =
  | 'upload_missing'
  | 'upload_not_image'
  | 'upload_heic'
  | 'upload_damaged'
  | 'upload_bad_pdf'
  | 'upload_too_many_pixels';
