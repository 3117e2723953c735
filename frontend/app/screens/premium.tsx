import { DoorCatalog } from '@/components/catalog/door-catalog';
import { WithCatalog } from '@/components/shell/catalog-page';
import { useWords } from '@/hooks/use-words';

export function PremiumRoute() {
  const title = useWords().t('doors.premiumLine');
  return (
    <WithCatalog title={title}>{(loaded) => <DoorCatalog title={title} loaded={loaded} premiumOnly />}</WithCatalog>
  );
}
