import { basketTotal, roomOrName, withCount, type BasketLine } from '@doors/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Divider } from '@/components/ui/card';
import { AmountRow } from '@/components/ui/line-amounts';
import { Section } from '@/components/ui/section';
import { GUTTER, SPACE } from '@/components/ui/tokens';

/** With more, the rest share a row, so that Checkout stays in sight. */
const LINES_SHOWN = 8;

const styles = StyleSheet.create({
  pane: { flexGrow: 0, width: '40%' },
  content: { gap: SPACE.m, paddingTop: SPACE.xs, paddingRight: GUTTER, paddingBottom: SPACE.xl },
});

interface BasketSummaryProps {
  lines: BasketLine[];
  checkout: ReactNode;
  actions: ReactNode;
}

/** The basket's second pane on a wide screen. */
export function BasketSummary({ lines, checkout, actions }: BasketSummaryProps) {
  const { t } = useTranslation();
  const rest = lines.slice(LINES_SHOWN);
  return (
    <ScrollView style={styles.pane} contentContainerStyle={styles.content}>
      <Section title={t('checkout.summary')}>
        {lines.slice(0, LINES_SHOWN).map((line) => (
          <AmountRow
            key={line.id}
            label={withCount(roomOrName(line.item), line.quantity)}
            amount={basketTotal([line])}
          />
        ))}
        {rest.length > 0 && (
          <AmountRow label={t('basket.moreLines', { count: rest.length })} amount={basketTotal(rest)} />
        )}
        <Divider />
        {checkout}
      </Section>
      {actions}
    </ScrollView>
  );
}
