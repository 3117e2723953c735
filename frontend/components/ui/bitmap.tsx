import { Image } from 'expo-image';

export interface BitmapProps {
  uri: string;
  fit: 'fill' | 'cover' | 'contain';
  /** Within the parent, in points or percent. Without it the image fills the parent. */
  place?: Record<'left' | 'top' | 'width' | 'height', number | `${number}%`>;
  /** True in recycled lists, where the last item's picture must not linger. */
  blankWhileLoading?: boolean;
  onLoad?: () => void;
  onError?: () => void;
}

/** A bare image. When `uri` changes, the old picture stays until the new one is ready, so nothing flashes. */
export const Bitmap = ({ uri, fit, place, blankWhileLoading, onLoad, onError }: BitmapProps) => (
  <Image
    accessible={false}
    source={{ uri }}
    contentFit={fit}
    cachePolicy="memory-disk"
    recyclingKey={blankWhileLoading ? uri : undefined}
    style={{ position: 'absolute', left: 0, top: 0, width: '100%', height: '100%', ...place }}
    onDisplay={onLoad}
    onError={onError}
  />
);
