import { anotherDoorParams } from '@doors/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionList } from '@/components/ui/action-list';
import { useCatalog } from '@/hooks/use-catalog';
import { useStack } from '@/hooks/use-routing';
import type { BasketLine } from '@/stores/basket';
import { ColorSheet } from './color-sheet';

/** What can be done with the basket's doors as a set. The next door starts from the last one. */
export function DoorActions({ lines }: { lines: BasketLine[] }) {
  const { t } = useTranslation();
  const stack = useStack();
  const index = useCatalog()?.index;
  const [recoloring, setRecoloring] = useState(false);
  const last = lines
    .map(({ item }) => item.door)
    .filter((door) => door && index?.models.has(door.choice.modelId))
    .at(-1);
  if (!index || !last) return null;

  const startAnother = () => stack.navigate('Configurator', { ...anotherDoorParams(last), another: '1' });
  return (
    <>
      <ActionList
        actions={[
          { icon: 'add-circle-outline', label: t('basket.anotherDoor'), onPress: startAnother },
          { icon: 'color-palette-outline', label: t('basket.colorForAll'), onPress: () => setRecoloring(true) },
        ]}
      />
      {recoloring && <ColorSheet index={index} onClose={() => setRecoloring(false)} />}
    </>
  );
}
