import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useLocale } from '@/hooks/use-locale';
import { Row } from './row';
import { Txt } from './txt';

/** On a narrower screen the caption takes two lines, so that the button stays beside the total. */
const ONE_LINE_WIDTH = 375;

const styles = StyleSheet.create({
  bar: { flexWrap: 'wrap' },
  total: { flexGrow: 1, maxWidth: '100%' },
  twoLines: { maxWidth: 100 },
  action: { flexGrow: 3, minWidth: 120, maxWidth: '100%' },
});

interface TotalBarProps {
  total: number;
  /** At the prices that the lines were added for. */
  wasTotal: number;
  /** The main button. */
  children: ReactNode;
}

export function TotalBar({ total, wasTotal, children }: TotalBarProps) {
  const { t } = useTranslation();
  const { money } = useLocale();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width < ONE_LINE_WIDTH && fontScale <= 1;
  useAnnouncement(money(total), { changesOnly: true });
  return (
    <Row style={styles.bar}>
      <View accessible aria-live="polite" style={styles.total}>
        <Txt kind="title" testID="grand-total" maxFontSizeMultiplier={1.5}>
          {money(total)}
        </Txt>
        {wasTotal !== total && (
          <Txt kind="tag" color="onNotice">
            {t('basket.totalWas', { price: money(wasTotal) })}
          </Txt>
        )}
        <Txt kind="caption" color="inkSecond" maxFontSizeMultiplier={1.5} style={isNarrow && styles.twoLines}>
          {t('basket.estimate')}
        </Txt>
      </View>
      <View style={styles.action}>{children}</View>
    </Row>
  );
}
