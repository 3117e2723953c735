export type RangeFieldCode =
  | 'category_unknown'
  | 'centimetres'
  | 'wider_than_high'
  | 'glass_needed'
  | 'article_taken'
  | 'options_hidden'
  | 'last_choice'
  | 'price_too_low';

export type RangeErrorCode =
  | 'in_use'
  | 'preview_stale'
  | 'list_old_excel'
  | 'list_unreadable'
  | 'list_encoding_unclear'
  | 'list_too_large'
  | 'list_too_long';

export interface SampleRemoval {
  removed: number;
  /** Samples that the staff's own records use. */
  kept: number;
}

/** `names` holds the first fifty. */
export interface NamedRecords {
  total: number;
  names: string[];
}

/** Sent with `in_use`. */
export interface InUseDetail {
  usedBy: NamedRecords;
  /** Those that could not do without the record. While there are any, it cannot be deleted. */
  neededBy: NamedRecords;
}
