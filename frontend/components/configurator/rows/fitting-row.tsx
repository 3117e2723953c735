import { fittingAmount, fittingCount, fittingText, suitsWall, type Product, type ProductCategory } from '@doors/domain';
import { useTranslation } from 'react-i18next';
import { useDrafted, type DoorDraft } from '@/hooks/use-door-draft';
import { ChoiceRow, type ChoiceEntry } from './choice-row';

interface FittingRowProps {
  draft: DoorDraft;
  category: ProductCategory;
  products: Product[];
}

/** One category of fittings, each with the count and the amount for this door. */
export function FittingRow({ draft, category, products }: FittingRowProps) {
  const { t } = useTranslation();
  const leaves = useDrafted(draft, ({ choice }) => choice.leaves);
  const wallMm = useDrafted(draft, ({ choice }) => choice.opening?.wallMm ?? null);

  const entryOf = (product: Product): ChoiceEntry => {
    const pieces = fittingCount(product, leaves);
    const suits = suitsWall(product, { wallMm });
    const misfit = suits === false && product.wallMm && wallMm !== null && { suits: product.wallMm, wallMm };
    return {
      id: product.id,
      name: product.name,
      detail: fittingText(product, leaves),
      imageUrl: product.images[0] ?? product.layerUrl ?? undefined,
      adds: fittingAmount(product, leaves),
      count: pieces > 1 ? t('configurator.fittings.pieces', { pieces }) : undefined,
      advice: suits ? t('configurator.fittings.suits') : undefined,
      warning: misfit ? t('configurator.fittings.misfit', misfit) : undefined,
    };
  };
  const entries = [{ id: null, name: t('configurator.none') }, ...products.map(entryOf)];
  return (
    <ChoiceRow
      draft={draft}
      title={category.name}
      entries={entries}
      swatchWidth={84}
      chosenIn={({ fittingIds }) => products.find(({ id }) => fittingIds.includes(id))?.id ?? null}
      onChoose={(id) => draft.chooseFitting(category.id, id)}
    />
  );
}
