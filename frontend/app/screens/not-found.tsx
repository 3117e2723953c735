import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/empty-state';
import { Page } from '@/components/ui/page';
import { useOpenTab } from '@/hooks/use-routing';

export function NotFoundRoute() {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  return (
    <Page title={t('common.appName')}>
      <EmptyState
        icon="compass-outline"
        title={t('common.notFound')}
        hint={t('common.notFoundHint')}
        action={{ label: t('common.toHome'), onPress: () => openTab('Home') }}
      />
    </Page>
  );
}
