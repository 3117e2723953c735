import { appraise, hardwareOf, measuresNeeded, type DoorSystem } from '@doors/domain';
import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { GonePage } from '@/components/shell/gone-page';
import { Gallery } from '@/components/ui/gallery';
import { useContentWidth, useIsWide, useIsWideAndLow } from '@/components/ui/layout';
import { Page } from '@/components/ui/page';
import { LoadingRows } from '@/components/ui/skeleton';
import { SPACE } from '@/components/ui/tokens';
import { useClaims } from '@/hooks/use-claims';
import { useOpening } from '@/hooks/use-opening';
import { useStack } from '@/hooks/use-routing';
import type { LoadedCatalog } from '@/stores/catalog';
import { Benefits, Description, Overview } from './description';
import { Documents } from './evidence/documents';
import { Evidence } from './evidence/evidence';
import { FigureList } from './figure-list';
import { FitCard } from './fit/fit-card';
import { MotionCard } from './motion/motion-card';
import { RequestButton } from './request';
import { useSectionPictures } from './use-section-pictures';

const styles = StyleSheet.create({ pane: { gap: SPACE.m } });

function OfferedSystem({ system, loaded }: { system: DoorSystem; loaded: LoadedCatalog }) {
  const { t } = useTranslation();
  const { patents, applications, tests } = useClaims(system);
  const form = useOpening();
  const hardware = hardwareOf(system);
  const appraisal = appraise(system, form.opening, loaded.catalog.settings);
  const { id, name, images } = system;
  const inPanes = useIsWide() && (images.length > 0 || appraisal !== null);
  const width = useContentWidth('pane');
  // A low pane has room for the motion alone.
  const isMotionAlone = useIsWideAndLow() && appraisal !== null;
  // The top of the page paints first, and the rest follows.
  const isWhole = useDeferredValue(true, false);
  useSectionPictures(loaded);

  const gallery = images.length > 0 && (
    <Gallery urls={images} width={width} aspect={4 / 3} label={t('systems.pictures', { name })} />
  );
  const motion = isWhole && appraisal && <MotionCard name={name} appraisal={appraisal} loaded={loaded} width={width} />;
  const leftPane = inPanes && (
    <ScrollView tabIndex={0} showsVerticalScrollIndicator={false} contentContainerStyle={styles.pane}>
      {!isMotionAlone && gallery}
      {motion}
    </ScrollView>
  );
  return (
    <Page title={name} leftPane={leftPane} footer={<RequestButton systemId={id} />}>
      {!inPanes && gallery}
      <Overview system={system} />
      {isMotionAlone && gallery}
      {!inPanes && motion}
      {!isWhole && <LoadingRows rows={1} />}
      {isWhole && (
        <>
          {hardware && appraisal && (
            <FitCard form={form} measures={measuresNeeded(hardware)} appraisal={appraisal} offer={loaded.catalog} />
          )}
          <Benefits system={system} />
          <Description text={system.description} />
          {hardware && <FigureList hardware={hardware} isSample={system.isSample} />}
          <Documents documents={system.documents} />
          <Evidence patents={[...patents, ...applications]} tests={tests} />
        </>
      )}
    </Page>
  );
}

export function SystemPage({ systemId, loaded }: { systemId: string; loaded: LoadedCatalog }) {
  const { t } = useTranslation();
  const stack = useStack();
  const system = loaded.catalog.doorSystems.find(({ id }) => id === systemId);
  if (system) return <OfferedSystem key={system.id} system={system} loaded={loaded} />;
  return (
    <GonePage
      title={t('systems.title')}
      hint={t('systems.gone')}
      action={{ label: t('systems.seeAll'), onPress: () => stack.popTo('Systems') }}
    />
  );
}
