import { Row } from '@/components/ui/surfaces';
import { Txt } from '@/components/ui/txt';
import { useWords } from '@/hooks/use-words';
import { useCardSheet } from './card-sheet';

export function TotalRow({ count, total }: { count: number; total: number }) {
  const sheet = useCardSheet();
  const { t, money } = useWords();
  return (
    <Row accessible aria-live="polite" style={sheet.controls}>
      <Txt kind="small" color="inkSecond">
        {t('basket.totalOf', { count })}
      </Txt>
      <Txt kind="title" testID="grand-total" maxFontSizeMultiplier={1.5} style={sheet.amount}>
        {money(total)}
      </Txt>
    </Row>
  );
}
