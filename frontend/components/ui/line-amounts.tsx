import { fittingAmount, fittingCount, formatCount, withCount, type BasketLine } from '@doors/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '@/hooks/use-locale';
import { Row } from './row';
import { SPACE } from './tokens';
import { Txt } from './txt';

const styles = StyleSheet.create({
  rows: { gap: SPACE.xs },
  row: { alignItems: 'flex-start', gap: SPACE.m },
  label: { flex: 1 },
});

export const AmountRow = ({ label, amount, signed }: { label: string; amount: number; signed?: boolean }) => (
  <Row accessible style={styles.row}>
    <Txt kind="small" color="inkSecond" style={styles.label}>
      {label}
    </Txt>
    <Txt kind="small" color="inkSecond">
      {(signed && amount > 0 ? '+' : '') + formatCount(amount, useLocale().language)}
    </Txt>
  </Row>
);

/** The door and each of its fittings, for the line's whole quantity. Nothing for a line without fittings. */
export function LineAmounts({ line: { item, quantity } }: { line: BasketLine }) {
  const { t } = useTranslation();
  if (!item.door?.fittings.length) return null;
  const { leaves } = item.door.choice;
  return (
    <View style={styles.rows}>
      <AmountRow label={withCount(t('basket.door'), quantity)} amount={item.unitPrice * quantity} />
      {item.door.fittings.map((fitting) => (
        <AmountRow
          key={fitting.id}
          label={withCount(fitting.name, fittingCount(fitting, leaves) * quantity)}
          amount={fittingAmount(fitting, leaves) * quantity}
        />
      ))}
    </View>
  );
}
