import { compareSystems, USUAL_OPENING, type AppraisedSystem } from '@doors/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/card';
import { Page } from '@/components/ui/page';
import { Row } from '@/components/ui/row';
import { SPACE } from '@/components/ui/tokens';
import { Txt } from '@/components/ui/txt';
import { useOpening } from '@/hooks/use-opening';
import type { LoadedCatalog } from '@/stores/catalog';
import { usePreference } from '@/stores/preferences';
import { FoldingOpening } from '../fit/folding-opening';
import { NoSystems, RequestButton } from '../request';
import { useFigures } from '../use-figures';
import { useSectionPictures } from '../use-section-pictures';
import { HingedRow, SystemRow, THUMBNAIL_WIDTH } from './comparison-rows';

const styles = StyleSheet.create({
  table: { gap: 0, padding: SPACE.m, paddingBottom: SPACE.xs },
  head: { paddingLeft: THUMBNAIL_WIDTH + SPACE.m, paddingBottom: SPACE.s, alignItems: 'flex-end' },
  grow: { flex: 1 },
});

/** Every system and the hinged door, for the shopper's opening. */
export function Comparison({ loaded }: { loaded: LoadedCatalog }) {
  const { t } = useTranslation();
  const { mm, words } = useFigures();
  const form = useOpening();
  const room = usePreference('openingRoom');
  useSectionPictures(loaded);
  const title = t('systems.compare.title');
  if (loaded.catalog.doorSystems.length === 0) return <NoSystems title={title} />;

  const { ranked, hinged, noneFits } = compareSystems(loaded.catalog, form.opening);
  const largestM2 = Math.max(hinged.floorM2, ...ranked.map(({ appraisal }) => appraisal?.floor.room ?? 0));
  const rowOf = (one: AppraisedSystem) => <SystemRow key={one.system.id} {...one} largestM2={largestM2} />;
  const isRuledOut = ({ appraisal }: AppraisedSystem) => appraisal?.verdict === 'misfit';
  return (
    <Page title={title} footer={<RequestButton />}>
      <FoldingOpening form={form} />
      <Txt kind="strong" role="heading" aria-level={2} aria-live="polite" color={noneFits ? 'bad' : 'ink'}>
        {form.opening.widthMm === null && !noneFits
          ? t('systems.compare.usual', { length: mm(USUAL_OPENING.widthMm) })
          : [t(noneFits ? 'systems.fit.noneFits' : 'systems.compare.whatFits'), room].filter(Boolean).join(' · ')}
      </Txt>
      <Card style={styles.table}>
        <Row aria-hidden style={styles.head}>
          <Txt kind="caption" color="inkSecond" style={styles.grow}>
            {words.caption.floor}
          </Txt>
          <Txt kind="caption" color="inkSecond">
            {words.drawing.passage}
          </Txt>
        </Row>
        {ranked.filter((one) => !isRuledOut(one)).map(rowOf)}
        <HingedRow hinged={hinged} largestM2={largestM2} />
        {ranked.filter(isRuledOut).map(rowOf)}
      </Card>
      <Txt kind="caption" color="inkFaint">
        {t(noneFits ? 'systems.fit.canAlter' : 'systems.fit.estimate')}
      </Txt>
    </Page>
  );
}
