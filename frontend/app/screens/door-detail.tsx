import { ModelDetail } from '@/components/catalog/model-detail';
import { WithModel } from '@/components/catalog/with-model';
import { useParams } from '@/hooks/use-routing';

export function DoorDetailRoute() {
  const { modelId, color } = useParams<'DoorDetail'>();
  // A second link to this screen starts afresh.
  return (
    <WithModel modelId={modelId}>
      {(model, index) => <ModelDetail key={`${modelId} ${color}`} model={model} index={index} color={color} />}
    </WithModel>
  );
}
