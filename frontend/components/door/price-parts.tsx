import { pricePartLabel, type PricePart } from '@doors/domain';
import { Fact } from '@/components/ui/surfaces';
import { useWords } from '@/hooks/use-words';

/** A door's price, line by line. */
export function PriceParts({ parts }: { parts: PricePart[] }) {
  const { t, language, money } = useWords();
  return parts.map((part) => (
    <Fact
      key={part.kind}
      label={pricePartLabel(part, language)}
      value={part.amount === 0 ? t('common.included') : `${part.kind === 'base' ? '' : '+'}${money(part.amount)}`}
    />
  ));
}
