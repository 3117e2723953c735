import { categoriesInOrder, productsOf } from '@doors/domain';
import { useTranslation } from 'react-i18next';
import { ShelfPage } from '@/components/products/product-pages';
import { CategoryRow } from '@/components/products/product-rows';
import { WithCatalog } from '@/components/shell/catalog-page';

export function CategoriesRoute() {
  const title = useTranslation().t('products.title');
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
