import { WithCatalog } from '@/components/shell/catalog-page';
import { SystemList } from '@/components/systems/system-list';
import { useWords } from '@/hooks/use-words';

export function SystemsRoute() {
  const { t } = useWords();
  return <WithCatalog title={t('systems.title')}>{(loaded) => <SystemList loaded={loaded} />}</WithCatalog>;
}
