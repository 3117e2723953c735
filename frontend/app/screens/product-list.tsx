import { productsOf } from '@doors/domain';
import { useTranslation } from 'react-i18next';
import { ProductsPage, WithdrawnPage } from '@/components/products/product-pages';
import { ProductCard } from '@/components/products/product-cards';
import { WithCatalog } from '@/components/shell/catalog-page';
import { useParams } from '@/hooks/use-routing';

export function ProductListRoute() {
  const { t } = useTranslation();
  const { categoryId } = useParams<'ProductList'>();
  return (
    <WithCatalog title={t('products.title')}>
      {({ catalog }) => {
        const category = catalog.categories.find(({ id }) => id === categoryId);
        if (!category) return <WithdrawnPage />;
        return (
          <ProductsPage
            title={category.name}
            items={productsOf(categoryId, catalog.products)}
            cardOf={(product) => <ProductCard product={product} />}
          />
        );
      }}
    </WithCatalog>
  );
}
