import { appraiseHinged, rankSystems } from '@doors/domain';
import { useTranslation } from 'react-i18next';
import { Page } from '@/components/ui/page';
import { Section } from '@/components/ui/section';
import { Txt } from '@/components/ui/txt';
import { useLocale } from '@/hooks/use-locale';
import { MEASURES, useOpening } from '@/hooks/use-opening';
import { useStack } from '@/hooks/use-routing';
import type { LoadedCatalog } from '@/stores/catalog';
import { ClaimBadges } from '../claim-badges';
import { OpeningFields } from '../fit/opening-fields';
import { NoSystems, RequestButton } from '../request';
import { ContenderCard } from './contender-card';

/** Every system and the hinged door, for the shopper's opening. */
export function Comparison({ loaded: { catalog } }: { loaded: LoadedCatalog }) {
  const { t } = useTranslation();
  const { terms } = useLocale();
  const stack = useStack();
  const form = useOpening();
  const title = t('systems.compare.title');
  if (catalog.doorSystems.length === 0) return <NoSystems title={title} />;

  const ranked = rankSystems(catalog.doorSystems, form.opening);
  const fitting = ranked.filter(({ appraisal }) => appraisal?.fit.verdict === 'fits').length;
  return (
    <Page title={title}>
      <Section title={t('systems.compare.opening')}>
        <OpeningFields form={form} measures={MEASURES} />
      </Section>
      <Txt kind="label" color="inkSecond" aria-live="polite">
        {fitting > 0 ? t('systems.compare.fitting', { fitting, total: ranked.length }) : t('systems.compare.order')}
      </Txt>
      {ranked.map(({ system, appraisal }) => (
        <ContenderCard
          key={system.id}
          name={system.name}
          appraisal={appraisal}
          onOpen={() => stack.navigate('SystemDetail', { systemId: system.id })}
        >
          <ClaimBadges system={system} />
        </ContenderCard>
      ))}
      <Txt kind="label" color="inkSecond">
        {t('systems.compare.yardstick')}
      </Txt>
      <ContenderCard name={terms.mechanism.hinged} appraisal={appraiseHinged(form.opening, catalog.settings)} />
      <Txt kind="caption" color="inkFaint">
        {t('systems.fit.estimate')}
      </Txt>
      <RequestButton />
    </Page>
  );
}
