import { NEXT_STATUSES, type ServerStatus, type TrackedOrder } from '@doors/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { SPACE, makeStyles } from '@/components/ui/tokens';
import { Txt } from '@/components/ui/txt';
import { useLocale } from '@/hooks/use-locale';
import { dateAndTime } from '@/locales/dates';

const useStyles = makeStyles((colors) => ({
  step: { flexDirection: 'row', gap: SPACE.m },
  rail: { alignItems: 'center' },
  track: { flex: 1, width: 2, minHeight: SPACE.m, borderRadius: 1, backgroundColor: colors.line },
  travelled: { backgroundColor: colors.link },
  text: { flex: 1, paddingTop: 1 },
  spaced: { paddingBottom: SPACE.m },
}));

function stepsAfter(status: ServerStatus): ServerStatus[] {
  const next = NEXT_STATUSES[status].find((candidate) => candidate !== 'cancelled');
  return next ? [next, ...stepsAfter(next)] : [];
}

/** The statuses that an order has passed, with their dates, and those still ahead of it. */
export function StatusTimeline({ tracked }: { tracked: TrackedOrder }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { terms, language } = useLocale();
  const passed = tracked.history.some((step) => step.status === tracked.status)
    ? tracked.history
    : [...tracked.history, { status: tracked.status, at: null }];
  const steps = [...passed, ...stepsAfter(tracked.status).map((status) => ({ status, at: null }))];

  return (
    <View role="list" aria-label={t('orders.progress')}>
      {steps.map(({ status, at }, index) => {
        const done = index < passed.length;
        const last = index === steps.length - 1;
        const cancelled = status === 'cancelled';
        return (
          <View key={index} accessible role="listitem" style={styles.step}>
            <View style={styles.rail}>
              <Icon
                size={24}
                name={cancelled ? 'close-circle' : done ? 'checkmark-circle' : 'ellipse-outline'}
                color={done && !cancelled ? 'link' : 'inkFaint'}
              />
              {!last && <View style={[styles.track, index < passed.length - 1 && styles.travelled]} />}
            </View>
            <View style={[styles.text, !last && styles.spaced]}>
              <Txt kind={done ? 'strong' : 'body'} color={done ? 'ink' : 'inkFaint'}>
                {terms.orderStatus[status]}
              </Txt>
              {at ? (
                <Txt kind="caption" color="inkSecond">
                  {dateAndTime(at, language)}
                </Txt>
              ) : null}
            </View>
          </View>
        );
      })}
    </View>
  );
}
