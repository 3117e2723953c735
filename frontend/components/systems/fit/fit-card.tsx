import {
  checkFit,
  formatSize,
  measuresNeeded,
  rankSystems,
  type DoorSystem,
  type Fit,
  type Hardware,
  type Measurements,
} from '@doors/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionButton } from '@/components/ui/buttons';
import { Chip } from '@/components/ui/chip';
import { Note } from '@/components/ui/note';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { Txt } from '@/components/ui/txt';
import { useLocale } from '@/hooks/use-locale';
import { useOpening } from '@/hooks/use-opening';
import { useStack } from '@/hooks/use-routing';
import { useFigures } from '../use-figures';
import { OpeningFields } from './opening-fields';

const styles = StyleSheet.create({ chips: { flexWrap: 'wrap' }, line: { width: '100%' } });

function Verdict({ fit }: { fit: Fit }) {
  const { t } = useTranslation();
  const { language } = useLocale();
  const { mm, misfit, missing } = useFigures();
  switch (fit.verdict) {
    case 'unknown':
      return <Note tone="neutral" icon="resize" text={missing(fit.missing)} />;
    case 'misfit':
      return <Note tone="bad" icon="close-circle" text={fit.misfits.map(misfit).join('\n')} />;
    case 'fits': {
      const text = t('systems.fit.fits', { size: formatSize(fit.leaf, language), passage: mm(fit.passageMm) });
      return <Note tone="good" icon="checkmark-circle" text={text} />;
    }
  }
}

function Alternatives({ systems, opening }: { systems: DoorSystem[]; opening: Measurements }) {
  const { t } = useTranslation();
  const stack = useStack();
  const ranked = rankSystems(systems, opening);
  const groups = (['fits', 'unknown'] as const)
    .map((verdict) => ({ verdict, members: ranked.filter(({ appraisal }) => appraisal?.fit.verdict === verdict) }))
    .filter(({ members }) => members.length > 0);
  if (groups.length === 0) return <Txt kind="small">{t('systems.fit.noOthers')}</Txt>;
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

export function FitCard({ hardware, systems }: { hardware: Hardware; systems: DoorSystem[] }) {
  const { t } = useTranslation();
  const stack = useStack();
  const form = useOpening();
  const fit = checkFit(hardware, form.opening);
  return (
    <Section title={t('systems.fit.title')}>
      <OpeningFields form={form} measures={measuresNeeded(hardware)} />
      <Verdict fit={fit} />
      {fit.verdict === 'misfit' && <Alternatives systems={systems} opening={form.opening} />}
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
