import { fittingAmount, fittingCount, fittingText, suitsWall, type Product, type ProductCategory } from '@doors/domain';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useDrafted, type DoorDraft } from '@/hooks/use-door-draft';
import { ChoiceGroup } from './choice-group';
import { Remark } from './remark';
import type { SwatchEntry } from './swatch';
import { SwatchRow } from './swatch-row';

interface FittingRowProps {
  draft: DoorDraft;
  category: ProductCategory;
  products: Product[];
}

/** One category of fittings, each with the count and the amount for this door. */
export function FittingRow({ draft, category, products }: FittingRowProps) {
  const { t } = useTranslation();
  const { chosen, leaves, wallMm } = useDrafted(draft, ({ choice }) => ({
    chosen: products.find(({ id }) => choice.fittingIds.includes(id)),
    leaves: choice.leaves,
    wallMm: choice.opening?.wallMm ?? null,
  }));
  const choose = useCallback((id: string | null) => draft.chooseFitting(category.id, id), [draft, category.id]);

  const none = { id: null, name: t('configurator.none') };
  const entryOf = (product: Product): SwatchEntry => {
    const pieces = fittingCount(product, leaves);
    return {
      id: product.id,
      name: product.name,
      imageUrl: product.images[0] ?? product.layerUrl ?? undefined,
      adds: fittingAmount(product, leaves),
      count: pieces > 1 ? t('configurator.fittings.pieces', { pieces }) : undefined,
      advice: suitsWall(product, { wallMm }) ? t('configurator.fittings.suits') : undefined,
    };
  };
  return (
    <ChoiceGroup title={category.name} detail={chosen ? fittingText(chosen, leaves) : none.name}>
      <SwatchRow
        label={category.name}
        entries={[none, ...products.map(entryOf)]}
        swatchWidth={100}
        chosenId={chosen?.id ?? null}
        onChoose={choose}
      />
      {chosen?.wallMm && wallMm !== null && suitsWall(chosen, { wallMm }) === false && (
        <Remark tone="notice" text={t('configurator.fittings.misfit', { suits: chosen.wallMm, wallMm })} />
      )}
    </ChoiceGroup>
  );
}
