import { productsOf } from '@doors/domain';
import { useTranslation } from 'react-i18next';
import { ShelfPage, WithdrawnPage } from '@/components/products/product-pages';
import { ProductRow } from '@/components/products/product-rows';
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
          <ShelfPage
            title={category.name}
            items={productsOf(categoryId, catalog.products)}
            rowOf={(product) => <ProductRow product={product} />}
          />
        );
      }}
    </WithCatalog>
  );
}
