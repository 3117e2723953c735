import { doorwayLook, motionCentreX, NEXT_ROOM, RAIL, slides, type DoorLook } from '@doors/domain';
import { StyleSheet, View } from 'react-native';
import { DoorArt } from '@/components/door/door-art';
import { FLOOR_SHARE, Room } from '@/components/door/room';
import { RADIUS } from '@/components/ui/tokens';
import type { MovingViewProps } from './top-view';
import { TurningLeaf } from './turning-face';

const styles = StyleSheet.create({
  room: { borderRadius: RADIUS.m },
  placed: { position: 'absolute', bottom: 0 },
  nextWall: { justifyContent: 'flex-end', backgroundColor: NEXT_ROOM.wallLit, boxShadow: 'inset -3px 3px 8px #0004' },
  nextFloor: { height: `${NEXT_ROOM.floorShare * 100}%`, backgroundColor: NEXT_ROOM.floor },
  rail: { borderRadius: 1, backgroundColor: RAIL.color },
  pocket: { borderWidth: 1, borderStyle: 'dashed', borderColor: NEXT_ROOM.wallShade },
  clip: { overflow: 'hidden' },
});

/** A real door on this mechanism, as seen from the room. */
export function FrontView({ linkage, open, width, height, look }: MovingViewProps & { look: DoorLook }) {
  const { movement, widthMm } = linkage;
  const doorway = doorwayLook(look, movement);
  const spanMm = widthMm * (slides(movement) ? 2 : 1.3) + 2 * look.casingMm + 140;
  const scale = Math.min(width / spanMm, (height * (0.88 - FLOOR_SHARE)) / (look.heightMm + look.casingMm));
  // Measured from the closed leaf's bottom left corner.
  const box = (leftMm: number, acrossMm: number, upMm: number) => ({
    left: Math.round(leftMm * scale),
    width: Math.round(acrossMm * scale),
    height: Math.round(upMm * scale),
  });
  const leaf = box(0, widthMm, look.heightMm);
  const insetMm = (widthMm - doorway.widthMm) / 2;
  const casingLeft = Math.round(insetMm * scale) - Math.round(look.casingMm * scale);
  const rail = { ...box(-RAIL.overrunMm, 2 * (widthMm + RAIL.overrunMm), RAIL.heightMm), bottom: leaf.height };
  return (
    <Room testID="front-view" height={height} style={[styles.room, { width }]}>
      <View style={{ ...leaf, left: -Math.round(motionCentreX(linkage) * scale) }}>
        {movement === 'pocket' && <View style={[styles.placed, styles.pocket, box(widthMm, widthMm, look.heightMm)]} />}
        <View style={[styles.placed, { left: casingLeft }]}>
          <DoorArt look={doorway} scale={scale} part="casing" />
        </View>
        <View style={[styles.placed, styles.nextWall, box(insetMm, doorway.widthMm, doorway.heightMm)]}>
          <View style={styles.nextFloor} />
        </View>
        {movement === 'wall_sliding' && <View style={[styles.placed, styles.rail, rail]} />}
        <View style={[StyleSheet.absoluteFill, movement === 'pocket' && styles.clip]}>
          <TurningLeaf linkage={linkage} open={open} look={look} scale={scale} />
        </View>
      </View>
    </Room>
  );
}
