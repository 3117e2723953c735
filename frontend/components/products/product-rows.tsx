import type { Product, ProductCategory } from '@doors/domain';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/list-row';
import { Picture, THUMBNAIL } from '@/components/ui/picture';
import { Txt } from '@/components/ui/txt';
import { useLocale } from '@/hooks/use-locale';
import { useStack } from '@/hooks/use-routing';

export function CategoryRow({ category, products }: { category: ProductCategory; products: Product[] }) {
  const stack = useStack();
  const { t } = useTranslation();
  const { money } = useLocale();
  return (
    <ListRow
      lead={<Picture url={products.flatMap((product) => product.images)[0]} style={THUMBNAIL} />}
      title={category.name}
      detail={t('products.count', { count: products.length })}
      onPress={() => stack.navigate('ProductList', { categoryId: category.id })}
    >
      {products.length > 0 && (
        <Txt kind="label" color="link">
          {t('products.from', { price: money(Math.min(...products.map((product) => product.price))) })}
        </Txt>
      )}
    </ListRow>
  );
}

export function ProductRow({ product }: { product: Product }) {
  const stack = useStack();
  const { money } = useLocale();
  return (
    <ListRow
      lead={<Picture url={product.images[0]} style={THUMBNAIL} />}
      title={product.name}
      onPress={() => stack.navigate('ProductDetail', { productId: product.id })}
    >
      <Txt kind="strong" color="link">
        {money(product.price)}
      </Txt>
    </ListRow>
  );
}
