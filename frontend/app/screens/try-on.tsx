import { reconcileDoor, wantedByParams } from '@doors/domain';
import { WithModel } from '@/components/catalog/with-model';
import { CameraGate } from '@/components/try-on/camera-gate';
import { useParams } from '@/hooks/use-routing';

export function TryOnRoute() {
  const params = useParams<'TryOn'>();
  return (
    <WithModel modelId={params.modelId}>
      {(model, index) => {
        const door = reconcileDoor(model, index, wantedByParams(params));
        return door && <CameraGate key={JSON.stringify(door.choice)} door={door} />;
      }}
    </WithModel>
  );
}
