import { useTranslation } from 'react-i18next';
import { ProductOffer } from '@/components/products/product-offer';
import { WithdrawnPage } from '@/components/products/product-pages';
import { WithCatalog } from '@/components/shell/catalog-page';
import { useParams } from '@/hooks/use-routing';

export function ProductDetailRoute() {
  const { t } = useTranslation();
  const { productId } = useParams<'ProductDetail'>();
  return (
    <WithCatalog title={t('products.title')}>
      {(loaded) => {
        const product = loaded.index.products.get(productId);
        return product ? <ProductOffer key={product.id} product={product} {...loaded} /> : <WithdrawnPage />;
      }}
    </WithCatalog>
  );
}
