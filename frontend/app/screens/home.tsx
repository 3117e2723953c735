import { useTranslation } from 'react-i18next';
import { HomeHeader } from '@/components/home/home-header';
import { LatestNews } from '@/components/home/latest-news';
import { LeadCard } from '@/components/home/lead-card';
import { SectionTiles } from '@/components/home/section-tiles';
import { SocialIcons } from '@/components/home/social-icons';
import { CatalogPending } from '@/components/shell/catalog-page';
import { Page } from '@/components/ui/page';
import { useCatalog, useCatalogStatus } from '@/hooks/use-catalog';

export function HomeRoute() {
  const { t } = useTranslation();
  const catalog = useCatalog()?.catalog;
  const { phase } = useCatalogStatus();
  return (
    <Page title={t('common.appName')} header={null}>
      <HomeHeader />
      {phase === 'unreachable' ? <CatalogPending /> : <LeadCard />}
      <SectionTiles />
      {phase === 'loading' && <CatalogPending rows={3} />}
      {catalog && <LatestNews news={catalog.news} />}
      {catalog && <SocialIcons links={catalog.socialLinks} />}
    </Page>
  );
}
