import {
  compareSystems,
  isExample,
  sizeFacts,
  verdictText,
  type Appraisal,
  type Measure,
  type Measurements,
  type SystemsOnOffer,
} from '@doors/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionButton } from '@/components/ui/buttons';
import { Chip } from '@/components/ui/chip';
import { Fact } from '@/components/ui/fact';
import { Note } from '@/components/ui/note';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { Txt } from '@/components/ui/txt';
import { useLocale } from '@/hooks/use-locale';
import type { OpeningForm } from '@/hooks/use-opening';
import { useStack } from '@/hooks/use-routing';
import { VERDICT_LOOKS } from '../verdict-line';
import { OpeningDrawing } from './opening-drawing';
import { OpeningFields } from './opening-fields';

const styles = StyleSheet.create({ chips: { flexWrap: 'wrap' }, line: { width: '100%' } });

function Alternatives({ offer, opening }: { offer: SystemsOnOffer; opening: Measurements }) {
  const { t } = useTranslation();
  const stack = useStack();
  const { ranked } = compareSystems(offer, opening);
  const groups = (['fits', 'unknown'] as const)
    .map((verdict) => ({ verdict, members: ranked.filter(({ appraisal }) => appraisal?.verdict === verdict) }))
    .filter(({ members }) => members.length > 0);
  if (groups.length === 0)
    return <Txt kind="small">{`${t('systems.fit.noneFits')}. ${t('systems.fit.canAlter')}`}</Txt>;
  return groups.map(({ verdict, members }) => (
    <Row key={verdict} role="group" aria-label={t(`systems.fit.others.${verdict}`)} style={styles.chips}>
      <Txt kind="label" style={styles.line}>
        {t(`systems.fit.others.${verdict}`)}
      </Txt>
      {members.map(({ system }) => (
        <Chip
          key={system.id}
          role="button"
          chosen={false}
          icon="chevron-forward"
          label={system.name}
          onPress={() => stack.push('SystemDetail', { systemId: system.id })}
        />
      ))}
    </Row>
  ));
}

interface FitCardProps {
  form: OpeningForm;
  measures: Measure[];
  appraisal: Appraisal;
  offer: SystemsOnOffer;
}

export function FitCard({ form, measures, appraisal, offer }: FitCardProps) {
  const { t } = useTranslation();
  const { language } = useLocale();
  const stack = useStack();
  const { tone, icon } = VERDICT_LOOKS[appraisal.verdict];
  return (
    <Section title={t('systems.fit.title')}>
      <OpeningFields form={form} measures={measures} />
      <Note tone={tone} icon={icon} text={verdictText(appraisal, language)} />
      {appraisal.verdict === 'misfit' && <Alternatives offer={offer} opening={form.opening} />}
      {!isExample(appraisal) &&
        sizeFacts(appraisal, language).map(([label, value]) => <Fact key={label} label={label} value={value} />)}
      <OpeningDrawing appraisal={appraisal} />
      <Txt kind="caption" color="inkFaint">
        {t('systems.fit.estimate')}
      </Txt>
      <ActionButton
        compact
        look="soft"
        icon="git-compare"
        label={t('systems.compare.all')}
        onPress={() => stack.navigate('SystemCompare', undefined, { pop: true })}
      />
    </Section>
  );
}
