import { shortfallText, slides, type Appraisal } from '@doors/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { SPACE } from '@/components/ui/tokens';
import { Txt } from '@/components/ui/txt';
import { useLocale } from '@/hooks/use-locale';
import { useFigures } from './use-figures';

export const VERDICT_LOOKS = {
  fits: { tone: 'good', color: 'good', icon: 'checkmark-circle' },
  misfit: { tone: 'bad', color: 'bad', icon: 'close-circle' },
  unknown: { tone: 'neutral', color: 'inkFaint', icon: 'help-circle' },
} as const;

const styles = StyleSheet.create({ line: { gap: SPACE.xs, alignItems: 'flex-start' }, words: { flex: 1 } });

/** The verdict in a few words: the first reason against, or the condition that is still unmeasured. */
export function VerdictLine({ appraisal }: { appraisal: Appraisal }) {
  const { t } = useTranslation();
  const { language } = useLocale();
  const { mm, words } = useFigures();
  const { verdict, misfits, missing, movement, needs } = appraisal;
  const textOf = () => {
    if (misfits[0]) return shortfallText(misfits[0], language);
    if (verdict === 'fits') return words.verdict.fits;
    if (missing.includes('widthMm') || missing.includes('heightMm')) return t('systems.fit.measure');
    if (slides(movement) && missing.includes('freeWallMm')) {
      return t(`systems.fit.needs.${movement}`, { length: mm(needs.freeWallMm) });
    }
    return t('systems.fit.needs.wall', { length: mm(needs.wallThicknessMm) });
  };
  const { color, icon } = VERDICT_LOOKS[verdict];
  return (
    <Row style={styles.line}>
      <Icon name={icon} size={16} color={color} />
      <Txt kind="tag" color={color} style={styles.words}>
        {textOf()}
      </Txt>
    </Row>
  );
}
