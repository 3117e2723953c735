import { categoriesInOrder, productsOf } from '@doors/domain';
import { ShelfPage } from '@/components/products/product-pages';
import { CategoryRow } from '@/components/products/product-rows';
import { WithCatalog } from '@/components/shell/catalog-page';
import { useWords } from '@/hooks/use-words';

export function CategoriesRoute() {
  const title = useWords().t('products.title');
  return (
    <WithCatalog title={title}>
      {({ catalog }) => (
        <ShelfPage
          title={title}
          items={categoriesInOrder(catalog.categories)}
          rowOf={(category) => <CategoryRow category={category} products={productsOf(category.id, catalog.products)} />}
        />
      )}
    </WithCatalog>
  );
}
