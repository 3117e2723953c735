import { Row } from './surfaces';
import { Txt } from './txt';
import { useWords } from '@/hooks/use-words';
import { useCardStyles } from './card-styles';

export function TotalRow({ count, total }: { count: number; total: number }) {
  const styles = useCardStyles();
  const { t, money } = useWords();
  return (
    <Row accessible aria-live="polite" style={styles.controls}>
      <Txt kind="small" color="inkSecond">
        {t('basket.totalOf', { count })}
      </Txt>
      <Txt kind="title" testID="grand-total" maxFontSizeMultiplier={1.5} style={styles.amount}>
        {money(total)}
      </Txt>
    </Row>
  );
}
