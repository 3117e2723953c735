import { clamp, type CatalogIndex, type DoorModel } from '@doors/domain';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DrawnModel } from '@/components/door/model-picture';
import { ROOM_ASPECT } from '@/components/door/room';
import { useContentWidth, useIsWide } from '@/components/ui/layout';
import { Photo } from '@/components/ui/photo';
import { Slides } from '@/components/ui/slides';

/** The height left for the thumbnails, and on a phone for the title, the price bar and a glimpse of the colors. */
const AROUND_PICTURE = { phone: 330, wide: 100 };
const LEAST_HEIGHT = 200;

interface ModelGalleryProps {
  model: DoorModel;
  index: CatalogIndex;
  colorId: string;
  shown: number;
  onShow: (index: number) => void;
}

/** The model's photos, and after them its door drawn in the chosen color. */
export function ModelGallery({ model, index, colorId, shown, onShow }: ModelGalleryProps) {
  const paneWidth = useContentWidth('pane');
  const { top, bottom } = useSafeAreaInsets();
  const room = useWindowDimensions().height - top - bottom - AROUND_PICTURE[useIsWide() ? 'wide' : 'phone'];
  const height = Math.round(clamp(room, LEAST_HEIGHT, paneWidth / ROOM_ASPECT));
  return (
    <Slides
      count={model.images.length + 1}
      width={Math.round(height * ROOM_ASPECT)}
      height={height}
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
