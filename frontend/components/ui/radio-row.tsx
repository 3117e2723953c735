import { haptics } from '@/services/device/haptics';
import { Icon } from './icon';
import { Press, type PressProps } from './press';
import { makeStyles, RADIUS, SPACE } from './tokens';

const useStyles = makeStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    padding: SPACE.m,
    borderRadius: RADIUS.m,
    borderWidth: 1,
    borderColor: colors.line,
  },
  chosen: { borderColor: colors.link, boxShadow: `0 0 0 1px ${colors.link}` },
}));

/** One of a column of choices. */
export function RadioRow({ chosen, onPress, children, ...press }: PressProps & { chosen: boolean }) {
  const styles = useStyles();
  const choose = () => {
    haptics.choice();
    onPress();
  };
  return (
    <Press {...press} role="radio" aria-checked={chosen} style={[styles.row, chosen && styles.chosen]} onPress={choose}>
      <Icon name={chosen ? 'radio-button-on' : 'radio-button-off'} color={chosen ? 'link' : 'inkFaint'} />
      {children}
    </Press>
  );
}
