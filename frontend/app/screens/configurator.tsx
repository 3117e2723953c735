import { WithModel } from '@/components/catalog/with-model';
import { Configurator } from '@/components/configurator/configurator';
import { useParams } from '@/hooks/use-routing';

export function ConfiguratorRoute() {
  const params = useParams<'Configurator'>();
  // A second link to this screen starts afresh.
  return (
    <WithModel modelId={params.modelId}>
      {(model, index) => <Configurator key={JSON.stringify(params)} model={model} index={index} params={params} />}
    </WithModel>
  );
}
