import { ActivityIndicator } from 'react-native';
import { Glyph, type GlyphName } from './glyph';
import { Press, type PressProps } from './press';
import { ROUND, SPACE, TARGET, themed, usePalette } from './tokens';
import { Txt } from './txt';

const INKS = { main: 'onFill', soft: 'onWash', plain: 'onWash', danger: 'bad' } as const;

const useSheet = themed((colors) => ({
  button: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.s,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.s,
    borderRadius: ROUND.m,
  },
  compact: { minHeight: TARGET },
  label: { flexShrink: 1 },
  main: { backgroundColor: colors.fill },
  soft: { backgroundColor: colors.wash },
  plain: { paddingHorizontal: 0, gap: SPACE.xs },
  danger: { borderWidth: 1, borderColor: colors.bad },
  round: {
    width: TARGET,
    height: TARGET,
    borderRadius: ROUND.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.card,
  },
}));

interface ActionProps extends PressProps {
  label: string;
  look?: keyof typeof INKS;
  icon?: GlyphName;
  compact?: boolean;
  busy?: boolean;
}

export function ActionButton({ label, look = 'main', icon, compact, busy, disabled, style, ...press }: ActionProps) {
  const sheet = useSheet();
  const colors = usePalette();
  const small = compact ?? look === 'plain';
  return (
    <Press
      aria-busy={busy}
      disabled={disabled || busy}
      style={[sheet.button, sheet[look], small && sheet.compact, style]}
      {...press}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[INKS[look]]} />
      ) : (
        icon && <Glyph name={icon} size={small ? 18 : 20} color={INKS[look]} />
      )}
      <Txt kind={small ? 'label' : 'heading'} color={INKS[look]} center={look !== 'plain'} style={sheet.label}>
        {label}
      </Txt>
    </Press>
  );
}

interface RoundProps extends PressProps {
  label: string;
  icon: GlyphName;
  color?: Parameters<typeof Glyph>[0]['color'];
}

export function RoundButton({ label, icon, color, style, ...press }: RoundProps) {
  const sheet = useSheet();
  return (
    <Press aria-label={label} style={[sheet.round, style]} {...press}>
      <Glyph name={icon} color={color} />
    </Press>
  );
}
