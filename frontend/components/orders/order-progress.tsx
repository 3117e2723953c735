import { SERVER_STATUSES, type ServerStatus } from '@doors/domain';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { makeStyles, RADIUS, SPACE } from '@/components/ui/tokens';
import { Txt } from '@/components/ui/txt';
import { useLocale } from '@/hooks/use-locale';

const STEPS: ServerStatus[] = SERVER_STATUSES.filter((status) => status !== 'cancelled');
/** On a narrower screen, or with larger text, only the step that is reached is named. */
const ALL_NAMES_WIDTH = 375;

const useStyles = makeStyles((colors) => ({
  progress: { gap: 6 },
  steps: { flexDirection: 'row', gap: SPACE.xs },
  step: { flexGrow: 1, gap: 6 },
  track: { height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.line },
  passed: { backgroundColor: colors.link },
}));

/** How far an order has come on its way to delivery. */
export function OrderProgress({ status }: { status: ServerStatus }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const names = { ...useLocale().terms.orderStatus, in_production: t('orders.production') };
  const { width, fontScale } = useWindowDimensions();
  const namesAll = width / fontScale >= ALL_NAMES_WIDTH;
  const reached = STEPS.indexOf(status);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('orders.progress')}
      aria-valuemin={0}
      aria-valuemax={STEPS.length}
      aria-valuenow={reached + 1}
      aria-valuetext={names[status]}
      style={styles.progress}
    >
      <View style={styles.steps}>
        {STEPS.map((step, at) => (
          <View key={step} style={styles.step}>
            <View style={[styles.track, at <= reached && styles.passed]} />
            {namesAll && (
              <Txt kind={at <= reached ? 'tag' : 'caption'} color={at <= reached ? 'ink' : 'inkFaint'}>
                {names[step]}
              </Txt>
            )}
          </View>
        ))}
      </View>
      {!namesAll && (
        <Txt kind="tag">{t('orders.step', { at: reached + 1, total: STEPS.length, name: names[status] })}</Txt>
      )}
    </View>
  );
}
