/** A phone with a keyboard moves the focus and chooses by itself. */
export const CHOICE_KEYS = {};
