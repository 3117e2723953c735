import { formatFloorArea, formatMm, formatSize, SYSTEM_TERMS, type Measurements, type Span } from '@doors/domain';
import { useTranslation } from 'react-i18next';
import { useLocale } from '@/hooks/use-locale';

/** Lengths, areas and savings in words. */
export function useFigures() {
  const { t } = useTranslation();
  const { language } = useLocale();
  const mm = (value: number) => formatMm(value, language);
  return {
    mm,
    words: SYSTEM_TERMS[language],
    span: ({ min, max }: Span) => (min === max ? mm(max) : `${min}–${mm(max)}`),
    size: ({ widthMm, heightMm }: Measurements) =>
      formatSize({ widthMm: widthMm ?? '?', heightMm: heightMm ?? '?' }, language),
    area: (m2: number) => formatFloorArea(m2, language),
    saved: (percent: number) => (percent === 100 ? t('systems.noFloor') : t('systems.lessFloor', { percent })),
  };
}
