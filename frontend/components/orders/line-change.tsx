import { DOOR_TERMS, type FieldChange } from '@doors/domain';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui/row';
import { makeStyles, RADIUS, SPACE } from '@/components/ui/tokens';
import { Txt } from '@/components/ui/txt';
import { useLocale } from '@/hooks/use-locale';

const useStyles = makeStyles((colors) => ({
  change: { flexWrap: 'wrap', columnGap: SPACE.xs, rowGap: 2 },
  was: { flexShrink: 1, textDecorationLine: 'line-through' },
  now: {
    flexShrink: 1,
    overflow: 'hidden',
    paddingHorizontal: SPACE.xs,
    paddingVertical: 1,
    borderRadius: RADIUS.xs,
    backgroundColor: colors.notice,
  },
}));

/** The finish and the fittings are lists, of which only the entries that differ are news. */
const without = (list: string, other: string) =>
  list
    .split(' · ')
    .filter((entry) => !other.split(' · ').includes(entry))
    .join(' · ');

/** One thing that a manager has changed in a line: the old value struck out, and the new one marked. */
export function LineChange({ change }: { change: FieldChange }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const caption = DOOR_TERMS[useLocale().language].caption[change.field];
  const was = without(change.was, change.now);
  const now = without(change.now, change.was);
  const label = t('orders.change', { caption, was: was || '—', now: now || '—' });
  return (
    <Row accessible role="group" aria-label={label} testID="line-change" style={styles.change}>
      {(change.field === 'opening' || change.field === 'quantity') && (
        <Txt kind="caption" color="inkSecond">{`${caption}:`}</Txt>
      )}
      {was ? (
        <Txt kind="caption" color="inkSecond" style={styles.was}>
          {was}
        </Txt>
      ) : null}
      {now ? (
        <Txt kind="caption" color="onNotice" style={styles.now}>
          {now}
        </Txt>
      ) : null}
    </Row>
  );
}
