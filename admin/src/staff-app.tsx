import type { ListName } from '@doors/domain';
import polyglotI18nProvider from 'ra-i18n-polyglot';
import english from 'ra-language-english';
import russian from 'ra-language-russian';
import type { ComponentType } from 'react';
import { Admin, CustomRoutes, Resource, resolveBrowserLocale } from 'react-admin';
import { Navigate, Route } from 'react-router-dom';
import { dataProvider } from './api/data-provider';
import { queryClient } from './api/queries';
import { CategoryEditor, NewsEditor, SocialLinkEditor, StoreEditor } from './content/editors';
import { CategoryList, NewsList, ProductList, SocialLinkList, StoreList } from './content/lists';
import { OverviewPage } from './content/overview-page';
import { ProductEditor } from './content/product-editor';
import { SettingsPage } from './content/settings-page';
import { ModelEditor } from './doors/model-editor';
import { ModelList } from './doors/model-list';
import { OptionEditor } from './doors/option-editor';
import { OptionList } from './doors/option-list';
import { FeedbackList, FeedbackPage } from './inbox/feedback-pages';
import { MailList } from './inbox/mail-list';
import { OrderList } from './inbox/order-list';
import { OrderPage } from './inbox/order-page';
import { PhotosPage } from './photos/photos-page';
import { ChangeList } from './range/change-list';
import { PriceListPage } from './range/price-list-page';
import { staffStore } from './records/list-store';
import { Frame } from './shell/frame';
import { staffTheme } from './shell/theme';
import { SystemEditor, SystemList } from './systems/system-pages';

const CATALOG_PAGES: Record<ListName, [list: ComponentType, editor: ComponentType]> = {
  models: [ModelList, ModelEditor],
  options: [OptionList, OptionEditor],
  doorSystems: [SystemList, SystemEditor],
  products: [ProductList, ProductEditor],
  categories: [CategoryList, CategoryEditor],
  stores: [StoreList, StoreEditor],
  news: [NewsList, NewsEditor],
  socialLinks: [SocialLinkList, SocialLinkEditor],
};

const i18nProvider = polyglotI18nProvider(
  (locale) => (locale === 'ru' ? russian : english),
  resolveBrowserLocale() === 'ru' ? 'ru' : 'en',
);

const themes = { lightTheme: staffTheme('light'), darkTheme: staffTheme('dark') };

const ToOverview = () => <Navigate to="/" replace />;

export const StaffApp = () => (
  <Admin
    {...themes}
    disableTelemetry
    dataProvider={dataProvider}
    i18nProvider={i18nProvider}
    queryClient={queryClient}
    store={staffStore}
    layout={Frame}
    dashboard={OverviewPage}
    catchAll={ToOverview}
  >
    {Object.entries(CATALOG_PAGES).map(([name, [list, editor]]) => (
      <Resource key={name} name={name} list={list} create={editor} edit={editor} />
    ))}
    <Resource name="orders" list={OrderList} edit={OrderPage} />
    <Resource name="feedback" list={FeedbackList} edit={FeedbackPage} />
    <Resource name="mail" list={MailList} />
    <Resource name="changes" list={ChangeList} />
    <CustomRoutes>
      <Route path="/priceList" element={<PriceListPage />} />
      <Route path="/photos" element={<PhotosPage />} />
      <Route path="/settings" element={<SettingsPage />} />
    </CustomRoutes>
  </Admin>
);
