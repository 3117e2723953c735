import { useTranslation } from 'react-i18next';
import { WithCatalog } from '@/components/shell/catalog-page';
import { Comparison } from '@/components/systems/compare/comparison';

export function SystemCompareRoute() {
  const { t } = useTranslation();
  return <WithCatalog title={t('systems.compare.title')}>{(loaded) => <Comparison loaded={loaded} />}</WithCatalog>;
}
