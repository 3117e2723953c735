import type { DoorSystem } from '@doors/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { Tag } from '@/components/ui/tag';
import { Txt } from '@/components/ui/txt';
import { ClaimBadges } from './claim-badges';
import { CompatibleNote, IconLine } from './icon-line';
import { PriceFrom } from './price-from';

const styles = StyleSheet.create({ tags: { flexWrap: 'wrap' } });

function Warranty({ months, isSample }: { months: number; isSample: boolean }) {
  const { t } = useTranslation();
  const text =
    months % 12 === 0
      ? t('systems.warrantyYears', { count: months / 12 })
      : t('systems.warrantyMonths', { count: months });
  return <IconLine icon="umbrella" text={isSample ? t('systems.asSample', { text }) : text} />;
}

export const Overview = ({ system }: { system: DoorSystem }) => (
  <Card>
    <PriceFrom large system={system} />
    {system.summary !== '' && <Txt>{system.summary}</Txt>}
    <ClaimBadges system={system} />
    <CompatibleNote />
    {system.warrantyMonths !== null && <Warranty months={system.warrantyMonths} isSample={system.isSample} />}
  </Card>
);

export function Benefits({ system: { benefits, suitedTo } }: { system: DoorSystem }) {
  const { t } = useTranslation();
  if (benefits.length + suitedTo.length === 0) return null;
  return (
    <Section title={t(benefits.length > 0 ? 'systems.benefits' : 'systems.suitedTo')}>
      {benefits.map((benefit, at) => (
        <IconLine key={at} icon="checkmark" text={benefit} />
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
