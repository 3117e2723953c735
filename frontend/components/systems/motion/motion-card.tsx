import { leafLook, linkageOf, slides, type Appraisal } from '@doors/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Divider } from '@/components/ui/card';
import { Press } from '@/components/ui/press';
import { Row } from '@/components/ui/row';
import { SPACE, makeStyles } from '@/components/ui/tokens';
import { Txt } from '@/components/ui/txt';
import { usePlayback } from '@/hooks/use-playback';
import { useShownDoor } from '@/hooks/use-shown-door';
import type { LoadedCatalog } from '@/stores/catalog';
import { DoorLine } from '../door-line';
import { DoorPicker } from '../door-picker';
import { useFigures } from '../use-figures';
import { FrontView } from './front-view';
import { Saving } from './saving';
import { Scrubber } from './scrubber';
import { TopView } from './top-view';

const useStyles = makeStyles(() => ({
  title: { flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 2 },
  shrink: { flexShrink: 1 },
  stage: { alignItems: 'flex-start', marginHorizontal: -SPACE.s },
  view: { gap: SPACE.xs },
}));

interface MotionCardProps {
  name: string;
  appraisal: Appraisal;
  loaded: LoadedCatalog;
  width: number;
}

export function MotionCard({ name, appraisal, loaded, width }: MotionCardProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { saved } = useFigures();
  const playback = usePlayback();
  const door = useShownDoor(loaded);
  const [picking, setPicking] = useState(false);
  const linkage = linkageOf(appraisal);
  const { roomPercent } = appraisal.saving;

  const stageWidth = width - 2 * SPACE.s;
  const frontWidth = door ? Math.round(stageWidth * (slides(linkage.movement) ? 0.46 : 0.42)) : 0;
  const topWidth = door ? stageWidth - frontWidth - SPACE.s : stageWidth;
  const moving = { linkage, open: playback.open, height: Math.round(stageWidth * 0.62) };
  const caption = (view: 'front' | 'top') => (
    <Txt kind="caption" color="inkFaint" center>
      {t(`systems.motion.${view}`)}
    </Txt>
  );
  return (
    <Card>
      <Row style={styles.title}>
        <Txt kind="heading" role="heading" aria-level={2}>
          {t('systems.motion.title')}
        </Txt>
        {roomPercent > 0 && appraisal.passageMm !== null && (
          <Txt kind="label" color="link" style={styles.shrink}>
            {saved(roomPercent)}
          </Txt>
        )}
      </Row>
      <Row accessible role="img" aria-label={t(`systems.motion.words.${linkage.movement}`)} style={styles.stage}>
        <View style={[styles.view, { width: topWidth }]}>
          <TopView {...moving} width={topWidth} hinged={appraisal.hinged} />
          {caption('top')}
        </View>
        {door && (
          <View style={[styles.view, { width: frontWidth }]}>
            <FrontView {...moving} width={frontWidth} look={leafLook(door.look, linkage.movement, appraisal.leaf)} />
            {caption('front')}
          </View>
        )}
      </Row>
      <Scrubber playback={playback} />
      <Saving name={name} appraisal={appraisal} />
      {door && <Divider />}
      {door && (
        <Press aria-label={t('systems.door.changeLabel', { name: door.name })} onPress={() => setPicking(true)}>
          <DoorLine door={door} above={t('systems.door.shownWith')}>
            <Txt kind="label" color="link">
              {t('systems.door.change')}
            </Txt>
          </DoorLine>
        </Press>
      )}
      {door && picking && <DoorPicker loaded={loaded} current={door} onClose={() => setPicking(false)} />}
    </Card>
  );
}
