import { ProductOffer } from '@/components/products/product-offer';
import { WithdrawnPage } from '@/components/products/product-pages';
import { WithCatalog } from '@/components/shell/catalog-page';
import { useParams } from '@/hooks/use-routing';
import { useWords } from '@/hooks/use-words';

export function ProductDetailRoute() {
  const { t } = useWords();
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
