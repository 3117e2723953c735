import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/card';
import { QuantityStepper } from '@/components/ui/stepper';
import { SPACE } from '@/components/ui/tokens';
import { Txt } from '@/components/ui/txt';
import { useDrafted, type DoorDraft } from '@/hooks/use-door-draft';

const styles = StyleSheet.create({
  section: { paddingTop: SPACE.l, paddingBottom: SPACE.xs },
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', padding: SPACE.s, paddingLeft: SPACE.l },
  title: { flexGrow: 1 },
});

export function QuantityRow({ draft }: { draft: DoorDraft }) {
  const { t } = useTranslation();
  const quantity = useDrafted(draft, (state) => state.quantity);
  return (
    <View style={styles.section}>
      <Card style={styles.card}>
        <Txt kind="strong" style={styles.title}>
          {t('common.quantity')}
        </Txt>
        <QuantityStepper value={quantity} onChange={draft.setQuantity} />
      </Card>
    </View>
  );
}
