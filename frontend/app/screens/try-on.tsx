import { mendDoor, wantedByParams } from '@doors/domain';
import { WithCatalog } from '@/components/shell/catalog-page';
import { GonePage } from '@/components/shell/gone-page';
import { CameraGate } from '@/components/try-on/camera-gate';
import { useOpenTab, useParams } from '@/hooks/use-routing';
import { useWords } from '@/hooks/use-words';

export function TryOnRoute() {
  const { t } = useWords();
  const openTab = useOpenTab();
  const params = useParams<'TryOn'>();
  const title = t('tryOn.title');
  const toDoors = { label: t('tryOn.toDoors'), onPress: () => openTab('Doors') };
  return (
    <WithCatalog title={title}>
      {({ index }) => {
        const model = index.models.get(params.modelId);
        const door = model && mendDoor(model, index, wantedByParams(params));
        if (!door) return <GonePage title={title} hint={t('tryOn.goneHint')} action={toDoors} />;
        return <CameraGate key={JSON.stringify(door.choice)} door={door} />;
      }}
    </WithCatalog>
  );
}
