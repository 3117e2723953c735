import { ActivityIndicator } from 'react-native';
import { Icon, type IconName } from './icon';
import { Press, type PressProps } from './press';
import { RADIUS, SPACE, TARGET, makeStyles, usePalette } from './tokens';
import { Txt } from './txt';

const INKS = { main: 'onFill', soft: 'onWash', plain: 'onWash', danger: 'bad' } as const;

const useStyles = makeStyles((colors) => ({
  button: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.s,
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.s,
    borderRadius: RADIUS.m,
  },
  compact: { minHeight: TARGET, paddingHorizontal: SPACE.l },
  label: { flexShrink: 1 },
  main: { backgroundColor: colors.fill },
  soft: { backgroundColor: colors.wash },
  plain: { paddingHorizontal: 0, gap: SPACE.xs },
  danger: { borderWidth: 1, borderColor: colors.bad },
  round: {
    width: TARGET,
    height: TARGET,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.card,
  },
}));

interface ActionProps extends PressProps {
  label: string;
  look?: keyof typeof INKS;
  icon?: IconName;
  compact?: boolean;
  busy?: boolean;
}

export function ActionButton({ label, look = 'main', icon, compact, busy, disabled, style, ...press }: ActionProps) {
  const styles = useStyles();
  const colors = usePalette();
  const small = compact ?? look === 'plain';
  return (
    <Press
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, small && styles.compact, styles[look], style]}
      {...press}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[INKS[look]]} />
      ) : (
        icon && <Icon name={icon} size={small ? 18 : 20} color={INKS[look]} />
      )}
      <Txt kind={small ? 'label' : 'heading'} color={INKS[look]} center={look !== 'plain'} style={styles.label}>
        {label}
      </Txt>
    </Press>
  );
}

interface RoundProps extends PressProps {
  label: string;
  icon: IconName;
  color?: Parameters<typeof Icon>[0]['color'];
}

export function RoundButton({ label, icon, color, style, ...press }: RoundProps) {
  const styles = useStyles();
  return (
    <Press aria-label={label} style={[styles.round, style]} {...press}>
      <Icon name={icon} color={color} />
    </Press>
  );
}
