import type { Box, DoorLayer } from '@doors/domain';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';
import type { Place } from '@/components/ui/bitmap';
import { MediaImage } from '@/components/ui/media-image';

const styles = StyleSheet.create({
  clip: { position: 'absolute', overflow: 'hidden' },
  oval: { borderRadius: '50%' },
});

/** Edges land on whole points, so that neighbouring slices leave no gap. */
export function placeIn(origin: Box, box: Box, scale: number): Place {
  const at = (mm: number) => Math.round(mm * scale);
  return {
    left: at(box.x) - at(origin.x),
    top: at(box.y) - at(origin.y),
    width: at(box.x + box.width) - at(box.x),
    height: at(box.y + box.height) - at(box.y),
  };
}

interface LayerProps extends Pick<DoorLayer, 'url' | 'mirrored' | 'oval'> {
  id: string;
  place: Place;
  /** Where the part of the image that shows lies, unless all of it does. */
  clip: Place | null;
  onSettled: (id: string, url: string, loaded: boolean) => void;
}

const sameProps = ({ place, clip, ...rest }: LayerProps, { place: nextPlace, clip: nextClip, ...next }: LayerProps) =>
  shallow(rest, next) && shallow(place, nextPlace) && shallow(clip, nextClip);

/** A tap changes one or two layers, and the rest are left alone. */
export const Layer = memo(function Layer({ id, url, place, clip, mirrored, oval, onSettled }: LayerProps) {
  const image = (
    <MediaImage
      url={url}
      fit="fill"
      place={place}
      mirrored={mirrored}
      onLoad={() => onSettled(id, url, true)}
      onError={() => onSettled(id, url, false)}
    />
  );
  return clip ? <View style={[styles.clip, oval && styles.oval, clip]}>{image}</View> : image;
}, sameProps);
