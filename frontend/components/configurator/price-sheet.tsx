import { fittingAmount, fittingText, itemPrice, lineTotal } from '@doors/domain';
import { useTranslation } from 'react-i18next';
import { PriceParts } from '@/components/door/price-parts';
import { Divider } from '@/components/ui/card';
import { Fact } from '@/components/ui/fact';
import { Sheet } from '@/components/ui/sheet';
import { Txt } from '@/components/ui/txt';
import { useDrafted, type DoorDraft } from '@/hooks/use-door-draft';
import { useLocale } from '@/hooks/use-locale';

/** What the door's own price includes, in the shop's words if it has any. */
export function usePriceCovers(draft: DoorDraft): string {
  const { t } = useTranslation();
  const isDouble = useDrafted(draft, ({ choice }) => choice.leaves === 2);
  const covers = draft.settings.priceCovers;
  if (!covers) return t(isDouble ? 'configurator.price.twoLeaves' : 'configurator.price.oneLeaf');
  return isDouble ? t('configurator.price.double', { covers }) : covers;
}

export function PriceSheet({ draft, onClose }: { draft: DoorDraft; onClose: () => void }) {
  const { t } = useTranslation();
  const { money } = useLocale();
  const covers = usePriceCovers(draft);
  const { item, quantity } = useDrafted(draft, (state) => state);
  const { parts, fittings, choice } = item.door;
  return (
    <Sheet title={t('common.priceDetails')} onClose={onClose}>
      <Txt kind="label">{covers}</Txt>
      <PriceParts parts={parts} />
      {fittings.length > 0 && <Txt kind="label">{t('configurator.fittings.title')}</Txt>}
      {fittings.map((fitting) => (
        <Fact
          key={fitting.id}
          label={fittingText(fitting, choice.leaves)}
          value={`+${money(fittingAmount(fitting, choice.leaves))}`}
        />
      ))}
      <Divider />
      <Fact label={t('configurator.oneDoor')} value={money(itemPrice(item))} strong={quantity === 1} />
      {quantity > 1 && (
        <Fact label={t('configurator.total', { quantity })} value={money(lineTotal({ ...item, quantity }))} strong />
      )}
      <Txt kind="caption" color="inkFaint">
        {t('configurator.indicative')}
      </Txt>
    </Sheet>
  );
}
