export type RangeFieldCode = 'category_unknown' | 'centimetres';

export type RangeErrorCode = 'in_use';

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
