import type { BitmapProps } from './bitmap';

/** expo-image replaces its element when the source changes, which blanks a frame; one `img` does not. */
export function Bitmap({ uri, fit, place, mirrored, blankWhileLoading, onAspect, onLoad, onError }: BitmapProps) {
  return (
    <img
      key={blankWhileLoading ? uri : undefined}
      alt=""
      src={uri}
      draggable={false}
      style={{
        position: 'absolute',
        ...(place ?? { left: 0, top: 0, width: '100%', height: '100%' }),
        objectFit: fit,
        transform: mirrored ? 'scaleX(-1)' : undefined,
      }}
      onLoad={({ currentTarget }) => {
        onAspect?.(currentTarget.naturalWidth / currentTarget.naturalHeight);
        onLoad?.();
      }}
      onError={onError}
    />
  );
}
