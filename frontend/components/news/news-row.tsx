import type { Headline } from '@doors/domain';
import { View } from 'react-native';
import { GridRow } from '@/components/ui/grid-row';
import { useIsWide } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { Picture, THUMBNAIL } from '@/components/ui/picture';
import { Press } from '@/components/ui/press';
import { makeStyles, RADIUS, SPACE } from '@/components/ui/tokens';
import { Txt } from '@/components/ui/txt';
import { useLocale } from '@/hooks/use-locale';
import { useStack } from '@/hooks/use-routing';
import { longDate } from '@/locales/dates';

export const COVER_ASPECT = 8 / 5;

const useStyles = makeStyles((colors) => ({
  card: { flexGrow: 1, overflow: 'hidden', borderRadius: RADIUS.l, backgroundColor: colors.card },
  cover: { aspectRatio: COVER_ASPECT },
  words: { gap: 2, padding: SPACE.l },
}));

export const useNewsColumns = () => (useIsWide() ? 3 : 1);

/** One row of news: a list row on a phone, and cards side by side on a wide screen. */
export function NewsRow({ items }: { items: Headline[] }) {
  const styles = useStyles();
  const stack = useStack();
  const { language } = useLocale();
  const columns = useNewsColumns();
  return (
    <GridRow columns={columns}>
      {items.map(({ id, title, date, coverUrl }) => {
        const day = longDate(date, language);
        const open = () => stack.navigate('NewsDetail', { newsId: id });
        return columns === 1 ? (
          <ListRow
            key={id}
            lead={<Picture url={coverUrl} style={THUMBNAIL} />}
            title={title}
            detail={day}
            onPress={open}
          />
        ) : (
          <Press key={id} style={styles.card} onPress={open}>
            <Picture url={coverUrl} style={styles.cover} />
            <View style={styles.words}>
              <Txt kind="strong">{title}</Txt>
              <Txt kind="small" color="inkSecond">
                {day}
              </Txt>
            </View>
          </Press>
        );
      })}
    </GridRow>
  );
}
