import { useTranslation } from 'react-i18next';
import { DoorCatalog } from '@/components/catalog/door-catalog';
import { WithCatalog } from '@/components/shell/catalog-page';

export function PremiumRoute() {
  const title = useTranslation().t('doors.premiumLine');
  return (
    <WithCatalog title={title}>{(loaded) => <DoorCatalog title={title} loaded={loaded} premiumOnly />}</WithCatalog>
  );
}
