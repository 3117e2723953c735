import { haptics } from '@/services/device/haptics';
import { Icon, type IconName } from './icon';
import { Press, type PressProps } from './press';
import { SPACE, TARGET, makeStyles } from './tokens';
import { Txt } from './txt';

const useStyles = makeStyles((colors) => ({
  chip: {
    minHeight: TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: 14,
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
  icon?: IconName;
  role?: 'radio' | 'checkbox' | 'button';
}

export function Chip({ label, chosen, icon, role = 'radio', onPress, ...press }: ChipProps) {
  const styles = useStyles();
  const ink = chosen ? 'onFill' : 'ink';
  const choose = () => {
    haptics.choice();
    onPress();
  };
  return (
    <Press
      role={role}
      aria-checked={role === 'button' ? undefined : chosen}
      style={[styles.chip, chosen && styles.chosen]}
      onPress={choose}
      {...press}
    >
      <Txt kind="label" color={ink} style={styles.label}>
        {label}
      </Txt>
      {icon && <Icon name={icon} size={16} color={ink} />}
    </Press>
  );
}
