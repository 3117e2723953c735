import { feel } from '@/services/device/haptics';
import { Glyph, type GlyphName } from './glyph';
import { Press, type PressProps } from './press';
import { SPACE, TARGET, themed } from './tokens';
import { Txt } from './txt';

const useSheet = themed((colors) => ({
  chip: {
    minHeight: TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.l,
    borderRadius: TARGET / 2,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  chosen: { backgroundColor: colors.fill, borderColor: colors.fill },
  label: { flexShrink: 1 },
}));

interface ChipProps extends PressProps {
  label: string;
  chosen: boolean;
  icon?: GlyphName;
  role?: 'radio' | 'checkbox' | 'button';
}

export function Chip({ label, chosen, icon, role = 'radio', onPress, ...press }: ChipProps) {
  const sheet = useSheet();
  const ink = chosen ? 'onFill' : 'ink';
  const choose = () => {
    feel.choice();
    onPress();
  };
  return (
    <Press
      role={role}
      aria-checked={role === 'button' ? undefined : chosen}
      style={[sheet.chip, chosen && sheet.chosen]}
      onPress={choose}
      {...press}
    >
      <Txt kind="label" color={ink} style={sheet.label}>
        {label}
      </Txt>
      {icon && <Glyph name={icon} size={16} color={ink} />}
    </Press>
  );
}
