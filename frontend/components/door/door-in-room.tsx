import type { DoorLook, PricedItem } from '@doors/domain';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Photo } from '@/components/ui/photo';
import { RADIUS } from '@/components/ui/tokens';
import { DoorArt } from './door-art';
import { DOOR_SHADOW, FLOOR_SHARE, HEADROOM_SHARE, Room } from './room';

/** A standard door with the widest usual casing. Scaling to it keeps the leaf still while casings change. */
const USUAL_HEIGHT_MM = 2120;

const styles = StyleSheet.create({ shadow: { boxShadow: DOOR_SHADOW } });

interface DoorInRoomProps {
  look: DoorLook;
  height: number;
  maxDoorWidth?: number;
  /** The wall to leave clear above the door. */
  headroom?: number;
  label?: string;
  style?: StyleProp<ViewStyle>;
}

export function DoorInRoom({ look, height, label, style, ...limits }: DoorInRoomProps) {
  const { maxDoorWidth = Infinity, headroom = height * HEADROOM_SHARE } = limits;
  const scale = Math.min(
    (height * (1 - FLOOR_SHARE) - headroom) / Math.max(look.heightMm + look.casingMm, USUAL_HEIGHT_MM),
    maxDoorWidth / (look.leaves * look.widthMm + 2 * look.casingMm),
  );
  return (
    <Room height={height} accessible={Boolean(label)} role={label ? 'img' : undefined} aria-label={label} style={style}>
      <View style={styles.shadow}>
        <DoorArt look={look} scale={scale} />
      </View>
    </Room>
  );
}

/** The thumbnail of a basket line, an order line or a design. */
export function ItemThumbnail({ item, width = 64 }: { item: Pick<PricedItem, 'door' | 'product'>; width?: number }) {
  const frame = { width, borderRadius: RADIUS.m };
  if (!item.door) return <Photo url={item.product?.imageUrl} width={width} height={width} style={frame} />;
  return (
    <DoorInRoom look={item.door.look} height={Math.round(width * 1.35)} maxDoorWidth={width * 0.88} style={frame} />
  );
}
