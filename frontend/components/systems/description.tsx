import { slides, type DoorSystem, type Hardware } from '@doors/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Fact } from '@/components/ui/fact';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { Tag } from '@/components/ui/tag';
import { Txt } from '@/components/ui/txt';
import { useLocale } from '@/hooks/use-locale';
import { Ticked } from './ticked';
import { useFigures } from './use-figures';

const styles = StyleSheet.create({ tags: { flexWrap: 'wrap' } });

export function Benefits({ system: { benefits, suitedTo } }: { system: DoorSystem }) {
  const { t } = useTranslation();
  if (benefits.length + suitedTo.length === 0) return null;
  return (
    <Section title={t(benefits.length > 0 ? 'systems.benefits' : 'systems.suitedTo')}>
      {benefits.map((benefit, at) => (
        <Ticked key={at} icon="checkmark" text={benefit} />
      ))}
      {benefits.length > 0 && suitedTo.length > 0 && (
        <Txt kind="label" color="inkSecond">
          {t('systems.suitedTo')}
        </Txt>
      )}
      {suitedTo.length > 0 && (
        <Row style={styles.tags}>
          {suitedTo.map((place, at) => (
            <Tag key={at} tone="neutral" label={place} />
          ))}
        </Row>
      )}
    </Section>
  );
}

export function Description({ text }: { text: string }) {
  const { t } = useTranslation();
  if (text === '') return null;
  return (
    <Section title={t('systems.about')}>
      {text.split(/\n\s*\n/).map((paragraph, at) => (
        <Txt key={at} color="inkSecond" selectable>
          {paragraph}
        </Txt>
      ))}
    </Section>
  );
}

export function FigureList({ hardware: { movement, figures } }: { hardware: Hardware }) {
  const { t } = useTranslation();
  const { terms } = useLocale();
  const { mm, span } = useFigures();
  const { maxLeafWeightKg: kg, minWallThicknessMm: wallMm, passageLostMm } = figures;
  return (
    <Section title={t('systems.figures.title')}>
      <Fact label={t('systems.figures.mechanism')} value={terms.mechanism[movement]} />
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
