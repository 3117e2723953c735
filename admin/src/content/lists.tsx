import {
  formatPhone,
  isDue,
  moscowDate,
  type NewsItem,
  type Product,
  type ProductCategory,
  type SocialLink,
  type Store,
} from '@doors/domain';
import { Chip } from '@mui/material';
import type { ComponentProps } from 'react';
import { DataTable } from 'react-admin';
import { useCategories } from '../api/queries';
import { Thumb } from '../parts/pictures';
import { RecordList } from '../records/record-list';
import { RowTitle } from '../records/row-title';
import { useCommonWords } from '../words/common';
import { useFormats } from '../words/wording';
import { useContentWords } from './words';

export type ContentSection = 'products' | 'categories' | 'stores' | 'news' | 'socialLinks';

const Column = DataTable.Col;

function ContentList(props: Omit<ComponentProps<typeof RecordList>, 'emptyHint'> & { section: ContentSection }) {
  const { add, empty } = useContentWords()[props.section];
  return <RecordList {...props} addCaption={add} emptyHint={empty} />;
}

export function ProductList() {
  const words = useContentWords();
  const common = useCommonWords();
  const { price } = useFormats();
  const categories = new Map(
    useCategories().data?.data.map(({ id, name, hidden }) => [id, hidden ? `${name} · ${common.hidden}` : name]),
  );
  return (
    <ContentList section="products" filters={[{ name: 'categoryId', label: words.category, choices: [...categories] }]}>
      <Column<Product>
        source="name"
        label={common.name}
        render={(one) => <RowTitle record={one} title={one.name} picture={<Thumb url={one.images[0]} />} />}
      />
      <Column<Product> label={words.category} render={(one) => categories.get(one.categoryId)} />
      <Column<Product> source="price" label={words.price} align="right" render={(one) => price(one.price)} />
    </ContentList>
  );
}

export function CategoryList() {
  const words = useContentWords();
  const common = useCommonWords();
  return (
    <ContentList section="categories" sort={{ field: 'sort', order: 'ASC' }}>
      <Column<ProductCategory>
        source="name"
        label={common.name}
        render={(one) => (
          <RowTitle record={one} title={one.name} detail={one.offeredWithDoor ? words.offeredWithDoor : undefined} />
        )}
      />
      <Column source="sort" label={words.sort} align="right" />
    </ContentList>
  );
}

export function StoreList() {
  const words = useContentWords();
  const common = useCommonWords();
  return (
    <ContentList section="stores" sort={{ field: 'city', order: 'ASC' }}>
      <Column<Store>
        source="name"
        label={common.name}
        render={(one) => <RowTitle record={one} title={one.name} detail={one.address} />}
      />
      <Column source="city" label={words.city} />
      <Column<Store> label={words.hours} render={(one) => one.hours} />
      <Column<Store> label={words.phone} render={(one) => formatPhone(one.phone)} />
    </ContentList>
  );
}

export function NewsList() {
  const words = useContentWords();
  const { day } = useFormats();
  return (
    <ContentList section="news" sort={{ field: 'date', order: 'DESC' }}>
      <Column<NewsItem>
        source="title"
        label={words.headline}
        render={(one) => <RowTitle record={one} title={one.title} picture={<Thumb url={one.coverUrl} />} />}
      />
      <Column<NewsItem>
        source="date"
        label={words.date}
        render={(one) => (
          <>
            {day(one.date)} {!isDue(one, moscowDate()) && <Chip color="primary" label={words.scheduled} />}
          </>
        )}
      />
    </ContentList>
  );
}

export function SocialLinkList() {
  const words = useContentWords();
  return (
    <ContentList section="socialLinks">
      <Column<SocialLink>
        source="network"
        label={words.network}
        render={(one) => <RowTitle record={one} title={one.network} />}
      />
      <Column source="url" label={words.url} />
    </ContentList>
  );
}
