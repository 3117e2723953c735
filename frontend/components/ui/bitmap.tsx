import { Image } from 'expo-image';
import { useState } from 'react';
import { Platform } from 'react-native';

export type Place = Record<'left' | 'top' | 'width' | 'height', number>;

export interface BitmapProps {
  uri: string;
  fit: 'fill' | 'cover' | 'contain';
  /** Within the parent. Without it the image fills the parent. */
  place?: Place;
  mirrored?: boolean;
  /** True in recycled lists, where the last item's picture must not linger. */
  blankWhileLoading?: boolean;
  /** Gives the picture's own width over its height. */
  onAspect?: (aspect: number) => void;
  onLoad?: () => void;
  onError?: () => void;
}

const WHOLE = { left: 0, top: 0, width: '100%', height: '100%' } as const;

/** A box of the picture's own shape around `place`, and the scales that squeeze it onto `place`. */
function squeezeOnto(place: Place, aspect: number) {
  const width = Math.max(place.width, place.height * aspect, 1);
  const height = width / aspect;
  const left = place.left - (width - place.width) / 2;
  const top = place.top - (height - place.height) / 2;
  return { box: { left, top, width, height }, scaleX: place.width / width, scaleY: place.height / height };
}

/** A bare image. When `uri` changes, the old picture stays until the new one is ready, so nothing flashes. */
export function Bitmap({ uri, fit, place, mirrored, blankWhileLoading, onAspect, onLoad, onError }: BitmapProps) {
  // On Android expo-image decodes a `fill` picture at full size, and a `cover` one at the size of its view.
  const squeezed = Platform.OS === 'android' && fit === 'fill' && place !== undefined;
  const [own, setOwn] = useState<{ uri: string; aspect: number }>();
  const { box, scaleX, scaleY } =
    squeezed && own ? squeezeOnto(place, own.aspect) : { box: place ?? WHOLE, scaleX: 1, scaleY: 1 };
  return (
    <Image
      accessible={false}
      source={{ uri }}
      contentFit={squeezed ? 'cover' : fit}
      cachePolicy="memory-disk"
      recyclingKey={blankWhileLoading ? uri : undefined}
      style={{
        position: 'absolute',
        ...box,
        opacity: squeezed && !own ? 0 : 1,
        transform: [{ scaleX: mirrored ? -scaleX : scaleX }, { scaleY }],
      }}
      onLoad={({ source }) => {
        const aspect = source.width / source.height;
        // Only once: a new box makes Android decode again, and report a shape that differs by its rounding.
        if (squeezed && own?.uri !== uri) setOwn({ uri, aspect });
        onAspect?.(aspect);
      }}
      onDisplay={onLoad}
      onError={onError}
    />
  );
}
