import { pricePartLabel, type PricePart } from '@doors/domain';
import { useTranslation } from 'react-i18next';
import { Fact } from '@/components/ui/fact';
import { useLocale } from '@/hooks/use-locale';

/** A door's price, line by line. */
export function PriceParts({ parts }: { parts: PricePart[] }) {
  const { t } = useTranslation();
  const { language, money } = useLocale();
  return parts.map((part) => (
    <Fact
      key={part.kind}
      label={pricePartLabel(part, language)}
      value={
        part.amount === 0
          ? t('common.included')
          : `${part.kind === 'base' || part.amount < 0 ? '' : '+'}${money(part.amount)}`
      }
    />
  ));
}
