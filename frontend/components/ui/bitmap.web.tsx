import { useDeferredValue } from 'react';
import type { BitmapProps } from './bitmap';

/** expo-image replaces its element when the source changes, which blanks a frame; one `img` does not. */
export function Bitmap({ uri, fit, place, blankWhileLoading, onLoad, onError }: BitmapProps) {
  // Asking for a picture takes a browser as long as drawing its card, so a recycled card shows its words first.
  const recycled = useDeferredValue(blankWhileLoading ? uri : undefined);
  const src = recycled ?? uri;
  const visibility = src === uri ? undefined : 'hidden';
  return (
    <img
      key={recycled}
      alt=""
      src={src}
      draggable={false}
      style={{
        position: 'absolute',
        left: 0,
        top: 0,
        width: '100%',
        height: '100%',
        objectFit: fit,
        visibility,
        ...place,
      }}
      onLoad={onLoad}
      onError={src === uri ? onError : undefined}
    />
  );
}
