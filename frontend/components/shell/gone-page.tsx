import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/empty-state';
import { Page } from '@/components/ui/page';
import { useCatalogStatus } from '@/hooks/use-catalog';
import { CatalogPending } from './catalog-page';

interface GonePageProps {
  title: string;
  hint: string;
  action: { label: string; onPress: () => void };
}

/**
 * Stands for a record that a link or an open screen names, but the catalog lacks. The record may be newer than the
 * catalog, so it is called gone only once the server has been asked.
 */
export function GonePage({ title, hint, action }: GonePageProps) {
  const { t } = useTranslation();
  const { offline, refresh } = useCatalogStatus();
  const [asked, setAsked] = useState(false);
  useEffect(() => void refresh().then(() => setAsked(true)), [refresh]);
  return (
    <Page title={title}>
      {asked && !offline ? (
        <EmptyState icon="file-tray-outline" title={t('common.gone')} hint={hint} action={action} />
      ) : (
        <CatalogPending />
      )}
    </Page>
  );
}
