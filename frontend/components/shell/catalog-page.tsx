import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/empty-state';
import { Page } from '@/components/ui/page';
import { LoadingRows } from '@/components/ui/skeleton';
import { useCatalog, useCatalogStatus } from '@/hooks/use-catalog';
import type { LoadedCatalog } from '@/stores/catalog';

/** What shows while the catalog is awaited: that it is loading, or a request to connect. */
export function CatalogPending({ rows }: { rows?: number }) {
  const { t } = useTranslation();
  const { phase, offline, refreshing, refresh } = useCatalogStatus();
  if (!offline) return <LoadingRows rows={rows} />;
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title={t('common.connect')}
      hint={t(phase === 'ready' ? 'doors.newerThanCatalog' : 'common.connectHint')}
      action={{ label: t('common.retry'), busy: refreshing, onPress: () => void refresh() }}
    />
  );
}

/** Renders a screen once there is a catalog, and its loading or "Connect" state under `title` until then. */
export function WithCatalog({ title, children }: { title: string; children: (loaded: LoadedCatalog) => ReactNode }) {
  const loaded = useCatalog();
  if (loaded) return children(loaded);
  return (
    <Page title={title}>
      <CatalogPending />
    </Page>
  );
}
