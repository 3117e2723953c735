import { drawDoor, ROOM_COLORS, type Box, type DoorLayer, type DoorLook } from '@doors/domain';
import { memo, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Bitmap } from '@/components/ui/bitmap';
import { MissingPicture } from '@/components/ui/picture';
import { mediaUri } from '@/services/media';

const styles = StyleSheet.create({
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

type Place = ReturnType<typeof placeIn>;

const samePlace = (a: Place | null, b: Place | null) =>
  a?.left === b?.left && a?.top === b?.top && a?.width === b?.width && a?.height === b?.height;

interface LayerProps {
  id: string;
  url: string;
  place: Place;
  /** Where the part of the image that shows lies, unless all of it does. */
  clip: Place | null;
  onLoad?: (id: string) => void;
  onError: (url: string) => void;
}

/** A tap changes one or two layers, and the rest are left alone. */
const Layer = memo(
  function Layer({ id, url, place, clip, onLoad, onError }: LayerProps) {
    const bitmap = (
      <Bitmap
        uri={mediaUri(url)}
        fit="fill"
        place={place}
        onLoad={onLoad && (() => onLoad(id))}
        onError={() => onError(url)}
      />
    );
    return clip ? <View style={[styles.clip, clip]}>{bitmap}</View> : bitmap;
  },
  (a, b) => a.url === b.url && a.onLoad === b.onLoad && samePlace(a.place, b.place) && samePlace(a.clip, b.clip),
);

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
  const noteLoaded = (key: string) => setLoaded((keys) => [...keys, key]);
  const noteFailed = (url: string) => setFailed((urls) => [...urls, url]);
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
    <View style={[styles.art, { width, height }]}>
      {complete ? (
        layers.map(({ key, url, image, clip }) => (
          <Layer
            key={key}
            id={key}
            url={url}
            place={placeIn(image === clip ? origin : clip, image, scale)}
            clip={image === clip ? null : placeIn(origin, clip, scale)}
            onLoad={onReady && noteLoaded}
            onError={noteFailed}
          />
        ))
      ) : (
        <MissingPicture onReconnect={() => setFailed([])} />
      )}
    </View>
  );
}
