import type { CatalogIndex, DoorModel } from '@doors/domain';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DrawnModel } from '@/components/door/model-picture';
import { ROOM_ASPECT } from '@/components/door/room';
import { Slides, thumbnailsHeight } from '@/components/ui/slides';
import { useContentWidth, useIsWide } from '@/components/ui/layout';
import { Photo } from '@/components/ui/photo';
import { GUTTER, SPACE } from '@/components/ui/tokens';

/** On a phone, this leaves room for the colors on the first screenful. */
const SHARE_OF_PHONE = 0.46;

interface ModelGalleryProps {
  model: DoorModel;
  index: CatalogIndex;
  colorId: string;
  shown: number;
  onShow: (index: number) => void;
}

/** The model's photos, and after them its door drawn in the chosen color. */
export function ModelGallery({ model, index, colorId, shown, onShow }: ModelGalleryProps) {
  const width = useContentWidth('pane');
  const { height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const count = model.images.length + 1;
  const paneHeight = height - top - bottom - 2 * GUTTER - SPACE.l - thumbnailsHeight(count, width);
  const tallest = useIsWide() ? paneHeight : height * SHARE_OF_PHONE;
  return (
    <Slides
      count={count}
      width={width}
      height={Math.round(Math.min(width / ROOM_ASPECT, tallest))}
      label={model.name}
      shown={shown}
      onShow={onShow}
      renderSlide={(at, size) => {
        const url = model.images[at];
        const drawn = <DrawnModel model={model} index={index} colorId={colorId} {...size} />;
        return url ? <Photo ofDoor url={url} fallback={drawn} {...size} /> : drawn;
      }}
    />
  );
}
