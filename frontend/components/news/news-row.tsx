import type { NewsItem } from '@doors/domain';
import { ListRow } from '@/components/ui/list-row';
import { Picture, THUMBNAIL } from '@/components/ui/picture';
import { useLocale } from '@/hooks/use-locale';
import { useStack } from '@/hooks/use-routing';
import { longDate } from '@/locales/dates';

export function NewsRow({ item }: { item: NewsItem }) {
  const stack = useStack();
  const { language } = useLocale();
  return (
    <ListRow
      lead={<Picture url={item.coverUrl} style={THUMBNAIL} />}
      title={item.title}
      detail={longDate(item.date, language)}
      onPress={() => stack.navigate('NewsDetail', { newsId: item.id })}
    />
  );
}
