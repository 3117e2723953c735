import { openingSpans, slides, type Hardware } from '@doors/domain';
import { useTranslation } from 'react-i18next';
import { Fact } from '@/components/ui/fact';
import { Section } from '@/components/ui/section';
import { Tag } from '@/components/ui/tag';
import { useLocale } from '@/hooks/use-locale';
import { useFigures } from './use-figures';

/** The system's own limits, whatever the opening. */
export function FigureList({ hardware, isSample }: { hardware: Hardware; isSample: boolean }) {
  const { t } = useTranslation();
  const { terms } = useLocale();
  const { mm, span } = useFigures();
  const { movement, figures } = hardware;
  const { maxLeafWeightKg: kg, minWallThicknessMm: wallMm, passageLostMm } = figures;
  const openings = openingSpans(hardware);
  return (
    <Section title={t('systems.figures.title')}>
      {isSample && <Tag tone="notice" label={t('systems.figures.sample')} />}
      <Fact label={t('systems.figures.mechanism')} value={terms.mechanism[movement]} />
      <Fact label={t('systems.figures.openingWidths')} value={span(openings.widthMm)} />
      <Fact label={t('systems.figures.openingHeights')} value={span(openings.heightMm)} />
      <Fact label={t('systems.figures.leafWidth')} value={span(figures.leafWidthMm)} />
      <Fact label={t('systems.figures.leafHeight')} value={span(figures.leafHeightMm)} />
      {kg !== null && <Fact label={t('systems.figures.weight')} value={t('systems.figures.upToKg', { kg })} />}
      {wallMm > 0 && (
        <Fact label={terms.measurement.wallThicknessMm} value={t('systems.figures.atLeast', { length: mm(wallMm) })} />
      )}
      {slides(movement) && <Fact label={terms.measurement.freeWallMm} value={t('systems.figures.leafLong')} />}
      {passageLostMm > 0 && <Fact label={t('systems.figures.passageLost')} value={mm(passageLostMm)} />}
      {movement === 'pivot' && <Fact label={t('systems.figures.pivot')} value={mm(figures.pivotOffsetMm)} />}
    </Section>
  );
}
