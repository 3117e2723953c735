import type { NewsItem } from '@doors/domain';
import { Picture, THUMBNAIL } from '@/components/ui/picture';
import { ListRow } from '@/components/ui/surfaces';
import { useStack } from '@/hooks/use-routing';
import { useWords } from '@/hooks/use-words';
import { longDate } from '@/locales/dates';

export function NewsRow({ item }: { item: NewsItem }) {
  const stack = useStack();
  const { language } = useWords();
  return (
    <ListRow
      lead={<Picture url={item.coverUrl} style={THUMBNAIL} />}
      title={item.title}
      detail={longDate(item.date, language)}
      onPress={() => stack.navigate('NewsDetail', { newsId: item.id })}
    />
  );
}
