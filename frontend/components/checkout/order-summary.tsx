import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { OrderedLine } from '@/components/orders/ordered-line';
import { ActionButton } from '@/components/ui/buttons';
import { Section } from '@/components/ui/section';
import { Txt } from '@/components/ui/txt';
import type { ReviewedLine } from '@/hooks/use-reviewed';
import { useOpenTab } from '@/hooks/use-routing';

/** The rest are a tap away, in the basket. */
const LINES_SHOWN = 8;

export function OrderSummary({ lines }: { lines: ReviewedLine[] }) {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  // The fields paint first, and the doors' pictures after them.
  const drawn = useDeferredValue(lines, []);
  return (
    <Section title={t('checkout.summary')}>
      {drawn
        .filter((line, at) => at < LINES_SHOWN || line.fault)
        .map((line) => (
          <OrderedLine key={line.id} line={line} fault={line.fault ?? undefined} />
        ))}
      {lines.length > LINES_SHOWN && (
        <ActionButton
          look="plain"
          label={t('checkout.allLines', { count: lines.length })}
          onPress={() => openTab('Basket')}
        />
      )}
      <Txt kind="caption" color="inkFaint">
        {t('checkout.indicative')}
      </Txt>
    </Section>
  );
}
