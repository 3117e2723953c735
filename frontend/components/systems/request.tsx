import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/ui/buttons';
import { EmptyState } from '@/components/ui/empty-state';
import { Page } from '@/components/ui/page';
import { useStack } from '@/hooks/use-routing';

/** Opens Feedback on the door system topic, with this system attached if there is one. */
export function RequestButton({ systemId }: { systemId?: string }) {
  const { t } = useTranslation();
  const stack = useStack();
  return (
    <ActionButton
      label={t('systems.request')}
      onPress={() => stack.navigate('Feedback', { topic: 'door_system', ...(systemId && { systemId }) })}
    />
  );
}

export function NoSystems({ title }: { title: string }) {
  const { t } = useTranslation();
  return (
    <Page title={title} footer={<RequestButton />}>
      <EmptyState icon="swap-horizontal-outline" title={t('systems.empty')} hint={t('systems.emptyHint')} />
    </Page>
  );
}
