import { fromPrice, type CatalogIndex, type DoorModel } from '@doors/domain';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { WithCatalog } from '@/components/shell/catalog-page';
import { GonePage } from '@/components/shell/gone-page';
import { useCatalog } from '@/hooks/use-catalog';
import { useOpenTab } from '@/hooks/use-routing';
import { keepMedia } from '@/services/media';

interface WithModelProps {
  modelId: string;
  children: (model: DoorModel, index: CatalogIndex) => ReactNode;
}

/** Renders a screen about one model that can be ordered, and keeps that model's art for offline use. */
export function WithModel({ modelId, children }: WithModelProps) {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const index = useCatalog()?.index;
  const model = index?.models.get(modelId);
  useEffect(() => {
    if (model) keepMedia([model.reliefUrl, model.handleUrl, ...model.images]);
  }, [model]);

  if (index && model && fromPrice(model, index) !== null) return children(model, index);
  const title = t('common.tabs.Doors');
  const browse = { label: t('doors.browse'), onPress: () => openTab('Doors') };
  return (
    <WithCatalog title={title}>
      {() => <GonePage key={modelId} title={title} hint={t('doors.goneHint')} action={browse} />}
    </WithCatalog>
  );
}
