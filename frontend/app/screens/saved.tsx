import { useFocusEffect } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DesignCard, type DesignQuestion } from '@/components/saved/design-card';
import { DeleteSheet, RenameSheet } from '@/components/saved/design-sheets';
import { CardList } from '@/components/ui/card-list';
import { EmptyState } from '@/components/ui/empty-state';
import { useCardColumns } from '@/components/ui/layout';
import { Page } from '@/components/ui/page';
import { useOpenTab } from '@/hooks/use-routing';
import { refreshCatalog } from '@/stores/catalog';
import { useDesigns } from '@/stores/designs';

const refreshPrices = () => void refreshCatalog();

export function SavedRoute() {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const columns = useCardColumns();
  const designs = useDesigns();
  const [question, setQuestion] = useState<DesignQuestion | null>(null);
  useFocusEffect(refreshPrices);
  const close = () => setQuestion(null);
  return (
    <Page wide title={t('saved.title')} scroll={false}>
      <CardList
        entries={designs}
        columns={columns}
        card={(design) => <DesignCard design={design} onAsk={setQuestion} />}
        empty={
          <EmptyState
            icon="bookmark-outline"
            title={t('saved.empty')}
            hint={t('saved.emptyHint')}
            action={{ label: t('basket.browse'), onPress: () => openTab('Doors') }}
          />
        }
      />
      {question?.ask === 'rename' && <RenameSheet design={question.design} onClose={close} />}
      {question?.ask === 'delete' && <DeleteSheet design={question.design} onClose={close} />}
    </Page>
  );
}
