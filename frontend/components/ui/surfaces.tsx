import type { ReactNode } from 'react';
import { Block, type BlockProps } from './bare';
import { Icon, type IconName } from './icon';
import { Press } from './press';
import { RADIUS, SPACE, makeStyles } from './tokens';
import { Txt } from './txt';

const useStyles = makeStyles((colors) => ({
  panel: { backgroundColor: colors.card, borderRadius: RADIUS.l, padding: SPACE.l, gap: SPACE.m },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
  listRow: { flexDirection: 'row', alignItems: 'center', padding: SPACE.m },
  grow: { flex: 1, gap: 2 },
  fact: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACE.m },
  factLabel: { flexShrink: 1 },
  factValue: { flexGrow: 1, flexShrink: 1, textAlign: 'right' },
  rule: { height: 1, backgroundColor: colors.line },
  tag: {
    alignSelf: 'flex-start',
    gap: SPACE.xs,
    paddingHorizontal: 10,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.pill,
  },
  note: { alignItems: 'flex-start', padding: SPACE.m, borderRadius: RADIUS.m },
  accent: { backgroundColor: colors.wash },
  notice: { backgroundColor: colors.notice },
  neutral: { backgroundColor: colors.inset },
  good: { backgroundColor: `${colors.good}14` },
  bad: { backgroundColor: `${colors.bad}0F` },
}));

const INKS = { accent: 'onWash', notice: 'onNotice', neutral: 'inkSecond', good: 'good', bad: 'bad' } as const;
export type Tone = keyof typeof INKS;

/** A flat rounded card. */
export const Card = ({ style, ...view }: BlockProps) => <Block {...view} style={[useStyles().panel, style]} />;

export const Row = ({ style, ...view }: BlockProps) => <Block {...view} style={[useStyles().row, style]} />;

export const Divider = () => <Block style={useStyles().rule} />;

/** A caption on the left and its value on the right; a long value drops to its own line. */
export function Fact({ label, value, strong }: { label: string; value: string; strong?: boolean }) {
  const styles = useStyles();
  return (
    <Block accessible style={styles.fact}>
      <Txt kind={strong ? 'heading' : 'small'} color={strong ? 'ink' : 'inkSecond'} style={styles.factLabel}>
        {label}
      </Txt>
      <Txt kind={strong ? 'heading' : 'small'} style={styles.factValue}>
        {value}
      </Txt>
    </Block>
  );
}

export function Tag({ label, tone = 'accent', icon }: { label: string; tone?: Tone; icon?: IconName }) {
  const styles = useStyles();
  return (
    <Row style={[styles.tag, styles[tone]]}>
      {icon && <Icon name={icon} size={14} color={INKS[tone]} />}
      <Txt kind="tag" color={INKS[tone]} style={styles.factLabel}>
        {label}
      </Txt>
    </Row>
  );
}

interface NoteProps {
  text: string;
  tone?: Tone;
  icon?: IconName;
  children?: ReactNode;
}

/** A tinted message, with any action as its child. */
export function Note({ text, tone = 'notice', icon = 'information-circle', children }: NoteProps) {
  const styles = useStyles();
  return (
    <Row role={tone === 'bad' ? 'alert' : undefined} aria-live="polite" style={[styles.note, styles[tone]]}>
      <Icon name={icon} size={19} color={INKS[tone]} />
      <Block style={[styles.grow, { alignItems: 'flex-start' }]}>
        <Txt kind="small" color={INKS[tone]}>
          {text}
        </Txt>
        {children}
      </Block>
    </Row>
  );
}

interface ListRowProps {
  /** A 64 thumbnail or an icon tile. */
  lead?: ReactNode;
  title: string;
  detail?: string;
  children?: ReactNode;
  onPress: () => void;
}

/** A card that leads to another screen. */
export function ListRow({ lead, title, detail, children, onPress }: ListRowProps) {
  const styles = useStyles();
  return (
    <Press onPress={onPress} style={[styles.panel, styles.listRow]}>
      {lead}
      <Block style={styles.grow}>
        <Txt kind="strong">{title}</Txt>
        {detail ? (
          <Txt kind="small" color="inkSecond">
            {detail}
          </Txt>
        ) : null}
        {children}
      </Block>
      <Icon name="chevron-forward" size={18} color="inkFaint" />
    </Press>
  );
}
