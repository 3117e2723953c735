import type { Language, RangeErrorCode, RangeFieldCode } from '@doors/domain';

export const rangeFaults: Record<Language, Record<RangeFieldCode | RangeErrorCode, string>> = {
  en: {
    category_unknown: 'This category has been deleted. Choose another.',
    centimetres: 'This looks like centimetres. Enter millimetres.',
    in_use: 'Other records use this one.',
  },
  ru: {
    category_unknown: 'Эта категория удалена. Выберите другую.',
    centimetres: 'Похоже на сантиметры. Введите миллиметры.',
    in_use: 'Эта запись используется в других.',
  },
};
