import { useTranslation } from 'react-i18next';
import { DoorCatalog } from '@/components/catalog/door-catalog';
import { WithCatalog } from '@/components/shell/catalog-page';

export function DoorsRoute() {
  const title = useTranslation().t('common.tabs.Doors');
  return <WithCatalog title={title}>{(loaded) => <DoorCatalog title={title} loaded={loaded} />}</WithCatalog>;
}
