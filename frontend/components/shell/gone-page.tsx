import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/empty-state';
import { Page } from '@/components/ui/page';

interface GonePageProps {
  title: string;
  hint: string;
  action: { label: string; onPress: () => void };
}

/** Stands for a record that a link or an open screen names, but the catalog no longer has. */
export function GonePage({ title, hint, action }: GonePageProps) {
  const { t } = useTranslation();
  return (
    <Page title={title}>
      <EmptyState icon="file-tray-outline" title={t('common.gone')} hint={hint} action={action} />
    </Page>
  );
}
