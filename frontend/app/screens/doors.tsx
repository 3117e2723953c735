import { DoorCatalog } from '@/components/catalog/door-catalog';
import { WithCatalog } from '@/components/shell/catalog-page';
import { useWords } from '@/hooks/use-words';

export function DoorsRoute() {
  const title = useWords().t('common.tabs.Doors');
  return <WithCatalog title={title}>{(loaded) => <DoorCatalog title={title} loaded={loaded} />}</WithCatalog>;
}
