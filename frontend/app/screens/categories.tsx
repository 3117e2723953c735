import { categoriesInOrder, productsOf } from '@doors/domain';
import { useTranslation } from 'react-i18next';
import { ProductsPage } from '@/components/products/product-pages';
import { CategoryCard } from '@/components/products/product-cards';
import { WithCatalog } from '@/components/shell/catalog-page';

export function CategoriesRoute() {
  const title = useTranslation().t('products.title');
  return (
    <WithCatalog title={title}>
      {({ catalog }) => (
        <ProductsPage
          title={title}
          items={categoriesInOrder(catalog.categories)}
          cardOf={(category) => (
            <CategoryCard category={category} products={productsOf(category.id, catalog.products)} />
          )}
        />
      )}
    </WithCatalog>
  );
}
