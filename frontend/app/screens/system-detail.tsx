import { useTranslation } from 'react-i18next';
import { WithCatalog } from '@/components/shell/catalog-page';
import { SystemPage } from '@/components/systems/system-page';
import { useParams } from '@/hooks/use-routing';

export function SystemDetailRoute() {
  const { t } = useTranslation();
  const { systemId } = useParams<'SystemDetail'>();
  return (
    <WithCatalog title={t('systems.title')}>
      {(loaded) => <SystemPage systemId={systemId} loaded={loaded} />}
    </WithCatalog>
  );
}
