import { useTranslation } from 'react-i18next';
import { WithCatalog } from '@/components/shell/catalog-page';
import { SystemList } from '@/components/systems/system-list';

export function SystemsRoute() {
  const { t } = useTranslation();
  return <WithCatalog title={t('systems.title')}>{(loaded) => <SystemList loaded={loaded} />}</WithCatalog>;
}
