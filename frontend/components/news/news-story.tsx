import type { NewsItem } from '@doors/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/card';
import { Page } from '@/components/ui/page';
import { Picture } from '@/components/ui/picture';
import { Row } from '@/components/ui/row';
import { Tag } from '@/components/ui/tag';
import { RADIUS } from '@/components/ui/tokens';
import { Txt } from '@/components/ui/txt';
import { useKeptPictures } from '@/hooks/use-kept-pictures';
import { useLocale } from '@/hooks/use-locale';
import { longDate } from '@/locales/dates';
import { COVER_ASPECT } from './news-row';

const styles = StyleSheet.create({
  cover: { aspectRatio: COVER_ASPECT, borderRadius: RADIUS.l },
  dateline: { flexWrap: 'wrap', justifyContent: 'space-between' },
});

export function NewsStory({ item }: { item: NewsItem }) {
  const { t } = useTranslation();
  const { language } = useLocale();
  useKeptPictures([item.coverUrl]);
  return (
    <Page title={t('news.title')}>
      <Picture url={item.coverUrl} style={styles.cover} />
      <Card>
        <Row style={styles.dateline}>
          <Txt kind="small" color="inkFaint">
            {longDate(item.date, language)}
          </Txt>
          {item.isSample && <Tag tone="notice" label={t('common.sample')} />}
        </Row>
        <Txt kind="title" role="heading" aria-level={2}>
          {item.title}
        </Txt>
        <Txt selectable color="inkSecond">
          {item.body}
        </Txt>
      </Card>
    </Page>
  );
}
