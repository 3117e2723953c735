import type { BitmapProps } from './bitmap';

/** expo-image replaces its element when the source changes, which blanks a frame; one `img` does not. */
export const Bitmap = ({ uri, fit, place, blankWhileLoading, onLoad, onError }: BitmapProps) => (
  <img
    key={blankWhileLoading ? uri : undefined}
    alt=""
    src={uri}
    draggable={false}
    style={{ position: 'absolute', left: 0, top: 0, width: '100%', height: '100%', objectFit: fit, ...place }}
    onLoad={onLoad}
    onError={onError}
  />
);
