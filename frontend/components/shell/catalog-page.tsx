import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/empty-state';
import { Page } from '@/components/ui/page';
import { LoadingRows } from '@/components/ui/skeleton';
import { useCatalog, useCatalogStatus } from '@/hooks/use-catalog';
import type { LoadedCatalog } from '@/stores/catalog';

/** What shows in place of the catalog until its first load has worked. */
export function CatalogPending({ rows }: { rows?: number }) {
  const { t } = useTranslation();
  const { phase, refreshing, refresh } = useCatalogStatus();
  if (phase !== 'unreachable') return <LoadingRows rows={rows} />;
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title={t('common.connect')}
      hint={t('common.connectHint')}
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
