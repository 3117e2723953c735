import type { ReactNode } from 'react';
import { Block, type BlockProps } from './bare';
import { Glyph, type GlyphName } from './glyph';
import { Press } from './press';
import { ROUND, SPACE, themed } from './tokens';
import { Txt } from './txt';

const useSheet = themed((colors) => ({
  panel: { backgroundColor: colors.card, borderRadius: ROUND.l, padding: SPACE.l, gap: SPACE.m },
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
    borderRadius: ROUND.pill,
  },
  note: { alignItems: 'flex-start', padding: SPACE.m, borderRadius: ROUND.m },
  accent: { backgroundColor: colors.wash },
  notice: { backgroundColor: colors.notice },
  neutral: { backgroundColor: colors.inset },
  good: { backgroundColor: `${colors.good}14` },
  bad: { backgroundColor: `${colors.bad}0F` },
}));

const INKS = { accent: 'onWash', notice: 'onNotice', neutral: 'inkSecond', good: 'good', bad: 'bad' } as const;
export type Tone = keyof typeof INKS;

/** A flat rounded card. */
export const Panel = ({ style, ...view }: BlockProps) => <Block {...view} style={[useSheet().panel, style]} />;

export const Row = ({ style, ...view }: BlockProps) => <Block {...view} style={[useSheet().row, style]} />;

export const Rule = () => <Block style={useSheet().rule} />;

/** A caption on the left and its value on the right; a long value drops to its own line. */
export function Fact({ label, value, strong }: { label: string; value: string; strong?: boolean }) {
  const sheet = useSheet();
  return (
    <Block accessible style={sheet.fact}>
      <Txt kind={strong ? 'heading' : 'small'} color={strong ? 'ink' : 'inkSecond'} style={sheet.factLabel}>
        {label}
      </Txt>
      <Txt kind={strong ? 'heading' : 'small'} style={sheet.factValue}>
        {value}
      </Txt>
    </Block>
  );
}

export function Tag({ label, tone = 'accent', icon }: { label: string; tone?: Tone; icon?: GlyphName }) {
  const sheet = useSheet();
  return (
    <Row style={[sheet.tag, sheet[tone]]}>
      {icon && <Glyph name={icon} size={14} color={INKS[tone]} />}
      <Txt kind="tag" color={INKS[tone]} style={sheet.factLabel}>
        {label}
      </Txt>
    </Row>
  );
}

interface NoteProps {
  text: string;
  tone?: Tone;
  icon?: GlyphName;
  children?: ReactNode;
}

/** A tinted message, with any action as its child. */
export function Note({ text, tone = 'notice', icon = 'information-circle', children }: NoteProps) {
  const sheet = useSheet();
  return (
    <Row role={tone === 'bad' ? 'alert' : undefined} aria-live="polite" style={[sheet.note, sheet[tone]]}>
      <Glyph name={icon} size={19} color={INKS[tone]} />
      <Block style={[sheet.grow, { alignItems: 'flex-start' }]}>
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
  const sheet = useSheet();
  return (
    <Press onPress={onPress} style={[sheet.panel, sheet.listRow]}>
      {lead}
      <Block style={sheet.grow}>
        <Txt kind="strong">{title}</Txt>
        {detail ? (
          <Txt kind="small" color="inkSecond">
            {detail}
          </Txt>
        ) : null}
        {children}
      </Block>
      <Glyph name="chevron-forward" size={18} color="inkFaint" />
    </Press>
  );
}
