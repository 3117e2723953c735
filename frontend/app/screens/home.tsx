import { useTranslation } from 'react-i18next';
import { HomeHeader } from '@/components/home/home-header';
import { LatestNews } from '@/components/home/latest-news';
import { LeadCard } from '@/components/home/lead-card';
import { SectionTiles } from '@/components/home/section-tiles';
import { SocialIcons } from '@/components/home/social-icons';
import { CatalogPending } from '@/components/shell/catalog-page';
import { GridRow } from '@/components/ui/grid-row';
import { useContentWidth } from '@/components/ui/layout';
import { Page } from '@/components/ui/page';
import { useCatalogStatus } from '@/hooks/use-catalog';
import { useHighlightsStore } from '@/stores/highlights';

/** From here the lead card and the sections each have room beside the other. */
const SIDE_BY_SIDE_WIDTH = 980;

export function HomeRoute() {
  const { t } = useTranslation();
  const sideBySide = useContentWidth('wide') >= SIDE_BY_SIDE_WIDTH;
  const { highlights } = useHighlightsStore();
  const { phase } = useCatalogStatus();
  const top = [
    phase === 'unreachable' ? <CatalogPending key="connect" /> : <LeadCard key="lead" door={highlights?.door} />,
    <SectionTiles key="sections" />,
  ];
  return (
    <Page title={t('common.appName')} header={null} wide>
      <HomeHeader />
      {sideBySide ? <GridRow columns={2}>{top}</GridRow> : top}
      {!highlights && phase === 'loading' && <CatalogPending rows={3} />}
      {highlights && <LatestNews news={highlights.news} />}
      {highlights && <SocialIcons links={highlights.socialLinks} />}
    </Page>
  );
}
