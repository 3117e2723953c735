import { View } from 'react-native';
import { RADIUS, makeStyles } from '@/components/ui/tokens';

const useStyles = makeStyles((colors) => ({
  tick: {
    position: 'absolute',
    top: -6,
    right: -6,
    width: 20,
    height: 20,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.fill,
  },
  // Drawn with borders, since an icon would have to be shaped as text within the tap's frame.
  mark: {
    width: 5,
    height: 9,
    marginTop: -2,
    borderRightWidth: 2,
    borderBottomWidth: 2,
    borderColor: colors.onFill,
    transform: [{ rotate: '45deg' }],
  },
}));

export function CornerTick() {
  const styles = useStyles();
  return (
    <View style={styles.tick}>
      <View style={styles.mark} />
    </View>
  );
}
