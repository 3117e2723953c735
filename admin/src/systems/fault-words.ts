import type { Language, SystemFieldCode } from '@doors/domain';

export const systemFaults: Record<Language, Record<SystemFieldCode, string>> = {
  en: {
    leaf_too_narrow: 'The leaf would not cover the opening',
  },
  ru: {
    leaf_too_narrow: 'Полотно не перекроет проём',
  },
};
