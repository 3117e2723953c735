type Russian<English> = {
  [Key in keyof English]: English[Key] extends string ? string : Russian<English[Key]>;
} & { [plural: `${string}_${'few' | 'many'}`]: string };

/** One feature's words. The types make sure that Russian has every English key. */
export const pair = <const English>(en: English, ru: NoInfer<Russian<English>>) => ({ en, ru });
