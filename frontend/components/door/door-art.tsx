import { drawDoor, ROOM_COLORS, SEAM_COLOR, type DoorLayer, type DoorLook } from '@doors/domain';
import { useCallback, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Layer, placeIn } from './door-layer';
import { LoadingSign } from './loading-sign';

const styles = StyleSheet.create({
  art: { overflow: 'hidden', alignItems: 'center', justifyContent: 'center', backgroundColor: ROOM_COLORS.wallShade },
  seam: { position: 'absolute', minWidth: 1, backgroundColor: SEAM_COLOR },
  veil: { position: 'absolute', inset: 0, backgroundColor: ROOM_COLORS.wallShade },
});

interface DoorArtProps {
  look: DoorLook;
  /** Points to a millimetre. */
  scale: number;
  /** Only the leaves, or only the casing (whose color also fills the doorway). */
  part?: DoorLayer['part'];
  /** Called once every layer shows. */
  onReady?: () => void;
}

/** A door from its layers, with nothing around it. */
export function DoorArt({ look, scale, part, onReady }: DoorArtProps) {
  const [settled, setSettled] = useState<Record<string, { url: string; loaded: boolean }>>({});
  const onSettled = useCallback(
    (key: string, url: string, loaded: boolean) => setSettled((all) => ({ ...all, [key]: { url, loaded } })),
    [],
  );
  const drawing = drawDoor(look);
  const origin = part === 'leaf' ? drawing.leaf : { x: 0, y: 0, width: drawing.width, height: drawing.height };
  const { width, height } = placeIn(origin, origin, scale);
  const layers = drawing.layers.filter((layer) => !part || layer.part === part);

  const loaded = layers.map(({ key, url }) => (settled[key]?.url === url ? settled[key].loaded : undefined));
  const ready = loaded.every(Boolean);
  const failed = loaded.includes(false);
  useEffect(() => {
    if (ready) onReady?.();
  }, [ready, onReady]);

  return (
    <View style={[styles.art, { width, height }]}>
      {layers.map(({ key, url, image, clip, mirrored, oval }) => (
        <Layer
          key={key}
          id={key}
          url={url}
          place={placeIn(image === clip ? origin : clip, image, scale)}
          clip={image === clip ? null : placeIn(origin, clip, scale)}
          mirrored={mirrored}
          oval={oval}
          onSettled={onSettled}
        />
      ))}
      {drawing.seam && part !== 'casing' && (
        <View testID="door-seam" style={[styles.seam, placeIn(origin, drawing.seam, scale)]} />
      )}
      {/* A door with a layer missing would be a different door, so none of it shows. */}
      {failed && <View testID="door-veil" style={styles.veil} />}
      {!ready && <LoadingSign failed={failed} />}
    </View>
  );
}
