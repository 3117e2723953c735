import { useState } from 'react';
import { WithModel } from '@/components/catalog/with-model';
import { Configurator } from '@/components/configurator/configurator';
import type { StackRoutes } from '@/config/routes';
import { useCatalog } from '@/hooks/use-catalog';
import { useParams } from '@/hooks/use-routing';

function LinkedDoor({ params }: { params: StackRoutes['Configurator'] }) {
  const [modelId, setModelId] = useState(params.modelId);
  const settings = useCatalog()?.catalog.settings;
  return (
    <WithModel modelId={modelId}>
      {(model, index) =>
        settings && <Configurator offer={{ model, index, settings }} params={params} onModel={setModelId} />
      }
    </WithModel>
  );
}

export function ConfiguratorRoute() {
  const params = useParams<'Configurator'>();
  // A second link to this screen starts afresh.
  return <LinkedDoor key={JSON.stringify(params)} params={params} />;
}
