import { compareSystems, USUAL_OPENING, type AppraisedSystem } from '@doors/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/card';
import { useIsWide } from '@/components/ui/layout';
import { Page } from '@/components/ui/page';
import { Row } from '@/components/ui/row';
import { SPACE } from '@/components/ui/tokens';
import { Txt } from '@/components/ui/txt';
import { useOpening } from '@/hooks/use-opening';
import type { LoadedCatalog } from '@/stores/catalog';
import { usePreference } from '@/stores/preferences';
import { FoldingOpening, OpeningCard } from '../fit/folding-opening';
import { NoSystems, RequestButton } from '../request';
import { useFigures } from '../use-figures';
import { useSectionPictures } from '../use-section-pictures';
import { HingedRow, SystemRow, THUMBNAIL_WIDTH } from './comparison-rows';

const styles = StyleSheet.create({
  cards: { gap: SPACE.m },
  panes: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.l },
  aside: { flex: 2 },
  main: { flex: 3 },
  table: { gap: 0, padding: SPACE.m, paddingBottom: SPACE.xs },
  head: { paddingLeft: THUMBNAIL_WIDTH + SPACE.m, paddingBottom: SPACE.s, alignItems: 'flex-end' },
  grow: { flex: 1 },
});

/** Every system and the hinged door, for the shopper's opening. */
export function Comparison({ loaded }: { loaded: LoadedCatalog }) {
  const { t } = useTranslation();
  const { mm, words } = useFigures();
  const isWide = useIsWide();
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
    <Page title={title} wide={isWide} footer={!isWide && <RequestButton />}>
      <View style={isWide ? styles.panes : styles.cards}>
        {isWide ? (
          <View style={[styles.cards, styles.aside]}>
            <OpeningCard form={form} />
            <RequestButton />
          </View>
        ) : (
          <FoldingOpening form={form} />
        )}
        <View style={[styles.cards, isWide && styles.main]}>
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
        </View>
      </View>
    </Page>
  );
}
