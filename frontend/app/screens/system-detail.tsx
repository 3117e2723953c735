import { WithCatalog } from '@/components/shell/catalog-page';
import { SystemPage } from '@/components/systems/system-page';
import { useParams } from '@/hooks/use-routing';
import { useWords } from '@/hooks/use-words';

export function SystemDetailRoute() {
  const { t } = useWords();
  const { systemId } = useParams<'SystemDetail'>();
  return (
    <WithCatalog title={t('systems.title')}>
      {(loaded) => <SystemPage systemId={systemId} loaded={loaded} />}
    </WithCatalog>
  );
}
