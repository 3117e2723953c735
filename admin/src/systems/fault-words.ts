import type { Language, SystemFieldCode } from '@doors/domain';

export const systemFaults: Record<Language, Record<SystemFieldCode, string>> = {
  en: {
    leaf_too_narrow: 'The leaf would not cover the opening. Enter 0 or less, such as -100',
    sample_in_register: 'A sample has no entry in a register',
  },
  ru: {
    leaf_too_narrow: 'Полотно не перекроет проём. Введите 0 или меньше, например -100',
    sample_in_register: 'У образца не может быть записи в реестре',
  },
};
