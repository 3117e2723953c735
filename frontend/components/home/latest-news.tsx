import type { Headline } from '@doors/domain';
import { useTranslation } from 'react-i18next';
import { NewsRow, useNewsColumns } from '@/components/news/news-row';
import { ActionButton } from '@/components/ui/buttons';
import { inRowsOf } from '@/components/ui/grid-row';
import { Row } from '@/components/ui/row';
import { TARGET } from '@/components/ui/tokens';
import { Txt } from '@/components/ui/txt';
import { useStack } from '@/hooks/use-routing';

export function LatestNews({ news }: { news: Headline[] }) {
  const { t } = useTranslation();
  const stack = useStack();
  const columns = useNewsColumns();
  if (news.length === 0) return null;
  return (
    <>
      <Row style={{ justifyContent: 'space-between' }}>
        <Txt kind="title" role="heading" aria-level={2}>
          {t('home.news')}
        </Txt>
        <ActionButton
          look="plain"
          label={t('home.seeAll')}
          style={{ minWidth: TARGET, justifyContent: 'flex-end' }}
          onPress={() => stack.navigate('NewsList')}
        />
      </Row>
      {inRowsOf(columns, news).map((items, at) => (
        <NewsRow key={at} items={items} />
      ))}
    </>
  );
}
