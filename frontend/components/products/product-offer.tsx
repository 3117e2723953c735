import { itemOfProduct, lineTotal, QUANTITY, type Product } from '@doors/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { ActionButton } from '@/components/ui/buttons';
import { Card } from '@/components/ui/card';
import { Fact } from '@/components/ui/fact';
import { Gallery } from '@/components/ui/gallery';
import { useContentWidth, useIsWide } from '@/components/ui/layout';
import { Page } from '@/components/ui/page';
import { Row } from '@/components/ui/row';
import { QuantityStepper } from '@/components/ui/stepper';
import { Tag } from '@/components/ui/tag';
import { Txt } from '@/components/ui/txt';
import { useAddToOrder } from '@/hooks/use-add-to-order';
import { useKeptPictures } from '@/hooks/use-kept-pictures';
import { useLocale } from '@/hooks/use-locale';
import { useOpenTab, useParams } from '@/hooks/use-routing';
import { useBasketLine } from '@/stores/basket';
import type { LoadedCatalog } from '@/stores/catalog';

/** What the gutters and the gallery's thumbnails take of the window's height. */
const AROUND_PICTURE = 100;

const styles = StyleSheet.create({ apart: { flexWrap: 'wrap', justifyContent: 'space-between' } });

export function ProductOffer({ product, catalog }: { product: Product } & LoadedCatalog) {
  const { t } = useTranslation();
  const { money } = useLocale();
  const addToOrder = useAddToOrder();
  const openTab = useOpenTab();
  const line = useBasketLine(useParams<'ProductDetail'>().lineId);
  const [chosenQuantity, setQuantity] = useState<number>();
  const quantity = chosenQuantity ?? line?.quantity ?? QUANTITY.min;
  const isWide = useIsWide();
  const width = useContentWidth('pane');
  const aspect = Math.max(1, width / (useWindowDimensions().height - AROUND_PICTURE));
  useKeptPictures(product.images);

  const add = async () => {
    if ((await addToOrder(itemOfProduct(product), quantity, line?.id)) && line) openTab('Basket');
  };
  const ordering = (
    <>
      <Row style={styles.apart}>
        <Txt kind="title" testID="product-total" aria-live="polite">
          {money(lineTotal({ unitPrice: product.price, door: null, quantity }))}
        </Txt>
        <QuantityStepper value={quantity} onChange={setQuantity} />
      </Row>
      <ActionButton label={t(line ? 'products.update' : 'common.addToOrder')} onPress={() => void add()} />
    </>
  );

  const category = catalog.categories.find(({ id }) => id === product.categoryId);
  const gallery = <Gallery urls={product.images} width={width} aspect={aspect} label={product.name} />;
  return (
    <Page title={category?.name ?? t('products.title')} leftPane={isWide && gallery} footer={!isWide && ordering}>
      {!isWide && gallery}
      <Card>
        <Txt kind="title" role="heading" aria-level={2}>
          {product.name}
        </Txt>
        <Row style={styles.apart}>
          <Txt kind="strong" color="link">
            {money(product.price)}
          </Txt>
          {product.isSample && <Tag tone="notice" label={t('common.sample')} />}
        </Row>
        {product.article ? <Fact label={t('products.article')} value={product.article} /> : null}
        {product.description ? <Txt color="inkSecond">{product.description}</Txt> : null}
      </Card>
      {isWide && <Card>{ordering}</Card>}
    </Page>
  );
}
