import { lookOf, reconcileDoor, type CatalogIndex, type DoorModel } from '@doors/domain';
import { Picture } from '@/components/ui/picture';
import { DoorInRoom } from './door-in-room';

/** A model's first picture, or its default door drawn from layers if staff gave it none. */
export function ModelPicture({ model, index, height }: { model: DoorModel; index: CatalogIndex; height: number }) {
  const [url] = model.images;
  const door = url ? null : reconcileDoor(model, index);
  return door ? (
    <DoorInRoom key={model.id} look={lookOf(door)} height={height} />
  ) : (
    <Picture url={url} style={{ height }} />
  );
}
