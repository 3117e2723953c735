import { lineTotal, QUANTITY, quoteItem, type Product } from '@doors/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionButton } from '@/components/ui/buttons';
import { Card } from '@/components/ui/card';
import { Gallery } from '@/components/ui/gallery';
import { Page } from '@/components/ui/page';
import { Row } from '@/components/ui/row';
import { QuantityStepper } from '@/components/ui/stepper';
import { Tag } from '@/components/ui/tag';
import { Txt } from '@/components/ui/txt';
import { useAddToOrder } from '@/hooks/use-add-to-order';
import { useKeptPictures } from '@/hooks/use-kept-pictures';
import { useLocale } from '@/hooks/use-locale';
import type { LoadedCatalog } from '@/stores/catalog';

const styles = StyleSheet.create({ apart: { flexWrap: 'wrap', justifyContent: 'space-between' } });

export function ProductOffer({ product, catalog, index }: { product: Product } & LoadedCatalog) {
  const { t } = useTranslation();
  const { money } = useLocale();
  const addToOrder = useAddToOrder();
  const [quantity, setQuantity] = useState(QUANTITY.min);
  useKeptPictures(product.images);

  const add = () => {
    const quote = quoteItem({ type: 'product', productId: product.id, designSnapshot: null }, index);
    if (quote.ok) void addToOrder(quote.item, quantity);
  };
  const footer = (
    <>
      <Row style={styles.apart}>
        <Txt kind="title" testID="product-total" aria-live="polite">
          {money(lineTotal({ unitPrice: product.price, door: null, quantity }))}
        </Txt>
        <QuantityStepper value={quantity} onChange={setQuantity} />
      </Row>
      <ActionButton label={t('common.addToOrder')} onPress={add} />
    </>
  );

  const category = catalog.categories.find(({ id }) => id === product.categoryId);
  return (
    <Page title={category?.name ?? t('products.title')} footer={footer}>
      <Gallery urls={product.images} aspect={1} label={product.name} />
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
        {product.description ? <Txt color="inkSecond">{product.description}</Txt> : null}
      </Card>
    </Page>
  );
}
