import { formatSize, type Appraisal } from '@doors/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Card, Divider } from '@/components/ui/card';
import { Icon, IconTile } from '@/components/ui/icon';
import { Press } from '@/components/ui/press';
import { Row } from '@/components/ui/row';
import { Tag } from '@/components/ui/tag';
import { RADIUS, SPACE, makeStyles } from '@/components/ui/tokens';
import { Txt } from '@/components/ui/txt';
import { useLocale } from '@/hooks/use-locale';
import { framePlan, Plan } from '../motion/plan';
import { useFigures } from '../use-figures';

const PLAN_SIDE = 72;
/** With large text the columns wrap rather than split their figures. */
const NARROWEST_CELL = 72;
const VERDICT_LOOKS = {
  fits: { tone: 'good', icon: 'checkmark-circle' },
  misfit: { tone: 'bad', icon: 'close-circle' },
  unknown: { tone: 'neutral', icon: 'resize' },
} as const;

const useStyles = makeStyles((colors) => ({
  head: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m },
  plan: { overflow: 'hidden', borderRadius: RADIUS.m, backgroundColor: colors.inset },
  words: { flex: 1, gap: SPACE.xs },
  cells: { alignItems: 'flex-start', flexWrap: 'wrap' },
  cell: { flexGrow: 1, gap: 2 },
}));

function Cell({ label, value, note }: { label: string; value: string; note?: string | false }) {
  const { fontScale } = useWindowDimensions();
  return (
    <View accessible style={[useStyles().cell, { flexBasis: NARROWEST_CELL * fontScale }]}>
      <Txt kind="caption" color="inkFaint">
        {label}
      </Txt>
      <Txt kind="strong">{value}</Txt>
      {note ? (
        <Txt kind="caption" color="inkSecond">
          {note}
        </Txt>
      ) : null}
    </View>
  );
}

/** The same three columns on every card, so that the eye can run down them. */
function Findings({ appraisal: { fit, floor, passageMm, wallThicknessMm, freeWallMm } }: { appraisal: Appraisal }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { mm, area, misfit } = useFigures();
  const thick = wallThicknessMm > 0 && t('systems.compare.thick');
  const wall =
    freeWallMm > 0
      ? {
          value: mm(freeWallMm),
          note: thick ? t('systems.compare.longAndThick', { length: mm(wallThicknessMm) }) : t('systems.compare.long'),
        }
      : { value: thick ? mm(wallThicknessMm) : t('systems.compare.anyWall'), note: thick };
  return (
    <>
      {fit.verdict === 'misfit' && (
        <Txt kind="small" color="bad">
          {fit.misfits.map(misfit).join('\n')}
        </Txt>
      )}
      <Divider />
      <Row style={styles.cells}>
        <Cell
          label={t('systems.compare.floor')}
          value={area(floor.room)}
          note={floor.behind > 0 && t('systems.compare.floorBehind', { area: area(floor.behind) })}
        />
        <Cell label={t('systems.compare.passage')} value={fit.verdict === 'misfit' ? '—' : mm(passageMm)} />
        <Cell label={t('systems.compare.wall')} {...wall} />
      </Row>
    </>
  );
}

interface ContenderCardProps {
  name: string;
  appraisal: Appraisal | null;
  onOpen?: () => void;
  children?: ReactNode;
}

export function ContenderCard({ name, appraisal, onOpen, children }: ContenderCardProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { language } = useLocale();
  const { mm } = useFigures();
  const leafLine = ({ fit, linkage }: Appraisal) =>
    fit.verdict === 'fits'
      ? t('systems.compare.leaf', { size: formatSize(fit.leaf, language) })
      : t('systems.compare.nearestLeaf', { length: mm(linkage.widthMm) });
  const head = (
    <View style={styles.head}>
      {appraisal ? (
        <View style={styles.plan}>
          <Plan linkage={appraisal.linkage} frame={framePlan(appraisal.linkage, PLAN_SIDE, PLAN_SIDE)} pose={0.55} />
        </View>
      ) : (
        <IconTile name="construct" tint="teal" size={PLAN_SIDE} />
      )}
      <View style={styles.words}>
        <Txt kind="heading">{name}</Txt>
        {appraisal && (
          <Tag
            {...VERDICT_LOOKS[appraisal.fit.verdict]}
            label={t(`systems.compare.verdict.${appraisal.fit.verdict}`)}
          />
        )}
        <Txt kind="caption" color="inkSecond">
          {appraisal ? leafLine(appraisal) : t('systems.compare.noFigures')}
        </Txt>
      </View>
      {onOpen && <Icon name="chevron-forward" size={18} color="inkFaint" />}
    </View>
  );
  return (
    <Card role="group" aria-label={name}>
      {onOpen ? <Press onPress={onOpen}>{head}</Press> : head}
      {appraisal && <Findings appraisal={appraisal} />}
      {children}
    </Card>
  );
}
