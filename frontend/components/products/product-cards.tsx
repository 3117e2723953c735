import type { Product, ProductCategory } from '@doors/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useColumns, useContentWidth, useIsWide } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { Photo } from '@/components/ui/photo';
import { THUMBNAIL } from '@/components/ui/picture';
import { Press } from '@/components/ui/press';
import { makeStyles, RADIUS, SPACE } from '@/components/ui/tokens';
import { Txt } from '@/components/ui/txt';
import { useLocale } from '@/hooks/use-locale';
import { useStack } from '@/hooks/use-routing';

const TILE_WIDTH = 240;

const useStyles = makeStyles((colors) => ({
  tile: { flexGrow: 1, overflow: 'hidden', borderRadius: RADIUS.l, backgroundColor: colors.card },
  text: { gap: 2, padding: SPACE.l },
}));

export function useProductColumns(): number {
  const columns = useColumns(TILE_WIDTH);
  return useIsWide() ? columns : 1;
}

interface EntryProps {
  imageUrl: string | undefined;
  title: string;
  detail?: string;
  price?: string;
  onPress: () => void;
}

/** A row on a phone, and a tile on a wide screen. */
function Entry({ imageUrl, price, ...row }: EntryProps) {
  const styles = useStyles();
  const columns = useProductColumns();
  const width = (useContentWidth('wide') + SPACE.m) / columns - SPACE.m;
  const priceLine = price ? (
    <Txt kind="strong" color="link">
      {price}
    </Txt>
  ) : null;
  if (columns === 1) {
    const lead = <Photo url={imageUrl} width={THUMBNAIL.width} height={THUMBNAIL.height} style={THUMBNAIL} />;
    return (
      <ListRow lead={lead} {...row}>
        {priceLine}
      </ListRow>
    );
  }
  return (
    <Press style={styles.tile} onPress={row.onPress}>
      <Photo url={imageUrl} width={width} height={width} />
      <View style={styles.text}>
        <Txt kind="strong">{row.title}</Txt>
        {row.detail ? (
          <Txt kind="small" color="inkSecond">
            {row.detail}
          </Txt>
        ) : null}
        {priceLine}
      </View>
    </Press>
  );
}

export function CategoryCard({ category, products }: { category: ProductCategory; products: Product[] }) {
  const stack = useStack();
  const { t } = useTranslation();
  const { money } = useLocale();
  const prices = products.map((product) => product.price);
  return (
    <Entry
      imageUrl={products.flatMap((product) => product.images)[0]}
      title={category.name}
      detail={t('products.count', { count: products.length })}
      price={prices.length > 0 ? t('products.from', { price: money(Math.min(...prices)) }) : undefined}
      onPress={() => stack.navigate('ProductList', { categoryId: category.id })}
    />
  );
}

export function ProductCard({ product }: { product: Product }) {
  const stack = useStack();
  const { money } = useLocale();
  return (
    <Entry
      imageUrl={product.images[0]}
      title={product.name}
      price={money(product.price)}
      onPress={() => stack.navigate('ProductDetail', { productId: product.id })}
    />
  );
}
