import { formatSize, isExample, openingDrawing, sizeFacts, type Appraisal } from '@doors/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from '@/components/ui/card';
import { DiagramView } from '@/components/ui/diagram-view';
import { useContentWidth } from '@/components/ui/layout';
import { SPACE } from '@/components/ui/tokens';
import { Txt } from '@/components/ui/txt';
import { useLocale } from '@/hooks/use-locale';
import { useFigures } from '../use-figures';

const WIDEST = 400;

const styles = StyleSheet.create({ drawing: { alignItems: 'center' } });

export function OpeningDrawing({ appraisal }: { appraisal: Appraisal }) {
  const { t } = useTranslation();
  const { language } = useLocale();
  const { words } = useFigures();
  const width = Math.min(WIDEST, useContentWidth('pane') - 2 * SPACE.l);
  const title = isExample(appraisal)
    ? t('systems.fit.example', { size: formatSize(appraisal.opening, language) })
    : words.caption.drawing;
  const figures = sizeFacts(appraisal, language).map((fact) => fact.join(' '));
  return (
    <>
      <Divider />
      <Txt kind="label">{title}</Txt>
      <View accessible role="img" aria-label={[title, ...figures].join('. ')} style={styles.drawing}>
        <DiagramView diagram={openingDrawing(appraisal, language)} width={width} />
      </View>
    </>
  );
}
