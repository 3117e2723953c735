import { useTranslation } from 'react-i18next';
import { useLocale } from '@/hooks/use-locale';
import { useCardStyles } from './card-styles';
import { Row } from './row';
import { Txt } from './txt';

export function TotalRow({ count, total }: { count: number; total: number }) {
  const styles = useCardStyles();
  const { t } = useTranslation();
  const { money } = useLocale();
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
