import { WithCatalog } from '@/components/shell/catalog-page';
import { Comparison } from '@/components/systems/compare/comparison';
import { useWords } from '@/hooks/use-words';

export function SystemCompareRoute() {
  const { t } = useWords();
  return <WithCatalog title={t('systems.compare.title')}>{(loaded) => <Comparison loaded={loaded} />}</WithCatalog>;
}
