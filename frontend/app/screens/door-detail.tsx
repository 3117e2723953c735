import { ModelDetail } from '@/components/catalog/model-detail';
import { WithModel } from '@/components/catalog/with-model';
import { useParams } from '@/hooks/use-routing';

export function DoorDetailRoute() {
  const { modelId } = useParams<'DoorDetail'>();
  return <WithModel modelId={modelId}>{(model, index) => <ModelDetail model={model} index={index} />}</WithModel>;
}
