import { drawDoor, ROOM_COLORS, type Box, type DoorLayer, type DoorLook } from '@doors/domain';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Bitmap } from '@/components/ui/bitmap';
import { MissingPicture } from '@/components/ui/picture';
import { mediaUri } from '@/services/media';

const sheet = StyleSheet.create({
  art: { overflow: 'hidden', alignItems: 'center', justifyContent: 'center', backgroundColor: ROOM_COLORS.wallShade },
  clip: { position: 'absolute', overflow: 'hidden' },
});

/** Edges land on whole points, so that neighbouring slices leave no seam. */
function placeIn(origin: Box, box: Box, scale: number) {
  const at = (mm: number) => Math.round(mm * scale);
  return {
    left: at(box.x) - at(origin.x),
    top: at(box.y) - at(origin.y),
    width: at(box.x + box.width) - at(box.x),
    height: at(box.y + box.height) - at(box.y),
  };
}

interface LayerProps {
  layer: DoorLayer;
  origin: Box;
  scale: number;
  onLoad?: () => void;
  onError: () => void;
}

function Layer({ layer: { url, image, clip }, origin, scale, ...events }: LayerProps) {
  const whole = image === clip;
  const bitmap = (
    <Bitmap uri={mediaUri(url)} fit="fill" place={placeIn(whole ? origin : clip, image, scale)} {...events} />
  );
  return whole ? bitmap : <View style={[sheet.clip, placeIn(origin, clip, scale)]}>{bitmap}</View>;
}

interface DoorArtProps {
  look: DoorLook;
  /** Points to a millimetre. */
  scale: number;
  /** Only the leaf, or only the casing (whose color also fills the doorway). */
  part?: DoorLayer['part'];
  /** Called once every layer shows. */
  onReady?: () => void;
}

/** A door from its layers, with nothing around it. */
export function DoorArt({ look, scale, part, onReady }: DoorArtProps) {
  const [failed, setFailed] = useState<string[]>([]);
  const [loaded, setLoaded] = useState<string[]>([]);
  const drawing = drawDoor(look);
  const origin = part === 'leaf' ? drawing.leaf : { x: 0, y: 0, width: drawing.width, height: drawing.height };
  const { width, height } = placeIn(origin, origin, scale);
  const layers = drawing.layers.filter((layer) => !part || layer.part === part);

  const ready = layers.every((layer) => loaded.includes(layer.key));
  useEffect(() => {
    if (ready) onReady?.();
  }, [ready, onReady]);

  // A door with a layer missing would be a different door, so none of it is drawn.
  const complete = !layers.some((layer) => failed.includes(layer.url));
  return (
    <View style={[sheet.art, { width, height }]}>
      {complete ? (
        layers.map((layer) => (
          <Layer
            key={layer.key}
            layer={layer}
            origin={origin}
            scale={scale}
            onLoad={onReady && (() => setLoaded((keys) => [...keys, layer.key]))}
            onError={() => setFailed((urls) => [...urls, layer.url])}
          />
        ))
      ) : (
        <MissingPicture onReconnect={() => setFailed([])} />
      )}
    </View>
  );
}
