import { lookOf, reconcileDoor, type CatalogIndex, type DoorModel } from '@doors/domain';
import { Photo, type PhotoProps } from '@/components/ui/photo';
import { DoorInRoom } from './door-in-room';

interface ModelPictureProps extends Pick<PhotoProps, 'width' | 'height'> {
  model: DoorModel;
  index: CatalogIndex;
  colorId?: string;
}

/** A model's default door from its layers, in the color given. */
export function DrawnModel({ model, index, colorId, width, height }: ModelPictureProps) {
  const door = reconcileDoor(model, index, { colorId });
  if (!door) return <Photo url={null} width={width} height={height} />;
  return <DoorInRoom key={model.id} look={lookOf(door)} height={height} maxDoorWidth={width * 0.9} style={{ width }} />;
}

/** A model's first photo. Its door is drawn instead when a color is asked for, or there is no photo to be had. */
export function ModelPicture(props: ModelPictureProps) {
  const { model, colorId, width, height } = props;
  const drawn = <DrawnModel {...props} />;
  return colorId ? drawn : <Photo ofDoor url={model.images[0]} width={width} height={height} fallback={drawn} />;
}
