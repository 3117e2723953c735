import { ActionButton } from '@/components/ui/buttons';
import { Page } from '@/components/ui/page';
import { EmptyState } from '@/components/ui/empty-state';
import { useStack } from '@/hooks/use-routing';
import { useWords } from '@/hooks/use-words';

/** Opens Feedback on the door system topic, with this system attached if there is one. */
export function RequestButton({ systemId }: { systemId?: string }) {
  const { t } = useWords();
  const stack = useStack();
  return (
    <ActionButton
      label={t('systems.request')}
      onPress={() => stack.navigate('Feedback', { topic: 'door_system', ...(systemId && { systemId }) })}
    />
  );
}

export function NoSystems({ title }: { title: string }) {
  const { t } = useWords();
  return (
    <Page title={title} footer={<RequestButton />}>
      <EmptyState icon="swap-horizontal-outline" title={t('systems.empty')} hint={t('systems.emptyHint')} />
    </Page>
  );
}
