import { Page } from '@/components/ui/page';
import { EmptyState } from '@/components/ui/empty-state';
import { useOpenTab } from '@/hooks/use-routing';
import { useWords } from '@/hooks/use-words';

export function NotFoundRoute() {
  const { t } = useWords();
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
