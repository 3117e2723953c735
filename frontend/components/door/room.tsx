import { ROOM_COLORS } from '@doors/domain/src/plain';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';

const gradient = (css: string) => ({
  [Platform.OS === 'web' ? 'backgroundImage' : 'experimental_backgroundImage']: `linear-gradient(${css})`,
});

const styles = StyleSheet.create({
  wall: {
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: ROOM_COLORS.wallLit,
    ...gradient(`100deg, ${ROOM_COLORS.wallLit} 15%, ${ROOM_COLORS.wallShade}`),
  },
  band: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  skirting: { backgroundColor: ROOM_COLORS.skirting, boxShadow: '0 -1px 2px rgba(60, 45, 25, 0.12)' },
  floor: { backgroundColor: ROOM_COLORS.floorNear, ...gradient(`${ROOM_COLORS.floorFar}, ${ROOM_COLORS.floorNear}`) },
});

/** The share of a room's height that is floor. */
export const FLOOR_SHARE = 0.08;
/** The share that is left clear above a door. */
export const HEADROOM_SHARE = 0.05;
/** The width over the height of a picture of one door. */
export const ROOM_ASPECT = 4 / 5;
export const DOOR_SHADOW = '3px 0 8px rgba(60, 45, 25, 0.28)';

/** A lit wall with a skirting board and a floor. Its children stand on the floor, centred. */
export function Room({ height, style, children, ...view }: ViewProps & { height: number }) {
  const floor = Math.round(height * FLOOR_SHARE);
  return (
    <View {...view} style={[styles.wall, { height, paddingBottom: floor }, style]}>
      <View style={[styles.band, styles.skirting, { height: Math.round(floor * 1.4) }]} />
      <View style={[styles.band, styles.floor, { height: floor }]} />
      {children}
    </View>
  );
}
