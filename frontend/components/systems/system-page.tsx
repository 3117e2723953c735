import { hardwareOf, type DoorSystem } from '@doors/domain';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/empty-state';
import { Gallery } from '@/components/ui/gallery';
import { Page } from '@/components/ui/page';
import { Txt } from '@/components/ui/txt';
import { useClaims } from '@/hooks/use-claims';
import { useStack } from '@/hooks/use-routing';
import type { LoadedCatalog } from '@/stores/catalog';
import { ClaimBadges } from './claim-badges';
import { Benefits, Description, FigureList } from './description';
import { Evidence } from './evidence';
import { FitCard } from './fit/fit-card';
import { MotionCard } from './motion/motion-card';
import { RequestButton } from './request';
import { CompatibleNote } from './ticked';
import { useSectionPictures } from './use-section-pictures';

function OfferedSystem({ system, loaded }: { system: DoorSystem; loaded: LoadedCatalog }) {
  const { t } = useTranslation();
  const { patents, applications, tests } = useClaims(system);
  const hardware = hardwareOf(system);
  const { id, name, images, summary } = system;
  useSectionPictures(loaded);
  return (
    <Page title={name} footer={<RequestButton systemId={id} />}>
      {images.length > 0 && <Gallery urls={images} aspect={4 / 3} label={t('systems.pictures', { name })} />}
      <ClaimBadges system={system} />
      {summary !== '' && <Txt>{summary}</Txt>}
      <CompatibleNote />
      {hardware && <MotionCard name={name} hardware={hardware} loaded={loaded} />}
      {hardware && <FitCard hardware={hardware} systems={loaded.catalog.doorSystems} />}
      <Benefits system={system} />
      <Description text={system.description} />
      {hardware && <FigureList hardware={hardware} />}
      <Evidence patents={[...patents, ...applications]} tests={tests} />
    </Page>
  );
}

export function SystemPage({ systemId, loaded }: { systemId: string; loaded: LoadedCatalog }) {
  const { t } = useTranslation();
  const stack = useStack();
  const system = loaded.catalog.doorSystems.find(({ id }) => id === systemId);
  if (system) return <OfferedSystem key={system.id} system={system} loaded={loaded} />;
  return (
    <Page title={t('systems.title')}>
      <EmptyState
        icon="swap-horizontal-outline"
        title={t('systems.gone')}
        action={{ label: t('systems.seeAll'), onPress: () => stack.popTo('Systems') }}
      />
    </Page>
  );
}
