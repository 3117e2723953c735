import { formatDecimal, formatMm, type Measure, type Misfit, type Span } from '@doors/domain';
import { useTranslation } from 'react-i18next';
import { useLocale } from '@/hooks/use-locale';

/** Lengths, areas and the fit check's findings in words. */
export function useFigures() {
  const { t } = useTranslation();
  const { terms, language } = useLocale();
  const mm = (value: number) => formatMm(value, language);
  return {
    mm,
    span: ({ min, max }: Span) => (min === max ? mm(max) : `${min}–${mm(max)}`),
    area: (m2: number) => t('systems.area', { figure: m2 === 0 ? '0' : formatDecimal(m2, 2, language) }),
    saved: (percent: number) => (percent === 100 ? t('systems.noFloor') : t('systems.lessFloor', { percent })),
    misfit: ({ reason, byMm, limitMm }: Misfit) =>
      t(`systems.fit.reasons.${reason}`, { by: mm(byMm), limit: mm(limitMm) }),
    missing: (measures: Measure[]) =>
      t('systems.fit.missing', { list: measures.map((one) => terms.measurement[one].toLowerCase()).join(', ') }),
  };
}
