import { roomOrName, type BasketLine } from '@doors/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionButton } from '@/components/ui/buttons';
import { Card } from '@/components/ui/card';
import { SPACE, TARGET } from '@/components/ui/tokens';
import { Txt } from '@/components/ui/txt';

const styles = StyleSheet.create({
  // Undo stays clear of where the bin was.
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACE.xs, paddingRight: TARGET + SPACE.xs },
  text: { flexShrink: 1 },
});

export function RemovedLine({ line, onUndo }: { line: BasketLine; onUndo: () => void }) {
  const { t } = useTranslation();
  const text = t('basket.removed', { name: roomOrName(line.item) });
  return (
    <Card style={styles.row}>
      <Txt kind="small" color="inkSecond" role="status" style={styles.text}>
        {text}
      </Txt>
      <ActionButton look="plain" icon="arrow-undo" label={t('basket.undo')} accessibilityHint={text} onPress={onUndo} />
    </Card>
  );
}
