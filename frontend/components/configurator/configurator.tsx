import { doorParams, type DoorItem, type DoorModel } from '@doors/domain';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useIsWide } from '@/components/ui/layout';
import { Page } from '@/components/ui/page';
import type { StackRoutes } from '@/config/routes';
import { useAddToOrder } from '@/hooks/use-add-to-order';
import { useDoorDraft } from '@/hooks/use-door-draft';
import { useRememberDoor } from '@/hooks/use-remember-door';
import { useOpenTab, useStack } from '@/hooks/use-routing';
import { haptics } from '@/services/device/haptics';
import { useBasketLine } from '@/stores/basket';
import type { DraftOffer } from '@/stores/door-draft-state';
import { ChoiceList, type ChoiceListHandle } from './layout/choice-list';
import { PreviewPane } from './layout/preview-pane';
import { PriceBar } from './price-bar';
import { ReplacedNote } from './replaced-note';
import { SaveSheet } from './save-sheet';
import { TitleBar } from './title-bar';
import { UnsavedGuard } from './unsaved-guard';
import { ZoomView } from './zoom-view';

interface ConfiguratorProps {
  offer: DraftOffer;
  params: StackRoutes['Configurator'];
  onModel: (modelId: string) => void;
}

export function Configurator({ offer, params, onModel }: ConfiguratorProps) {
  const stack = useStack();
  const openTab = useOpenTab();
  const isWide = useIsWide();
  const addToOrder = useAddToOrder({ fromBasket: Boolean(params.another) });
  const line = useBasketLine(params.lineId);
  const draft = useDoorDraft(offer, params, line?.quantity);
  useRememberDoor(draft);

  const list = useRef<ChoiceListHandle>(null);
  const [designId, setDesignId] = useState(params.designId);
  const [saving, setSaving] = useState<DoorItem | null>(null);
  const [enlarged, setEnlarged] = useState<DoorItem | null>(null);
  // It leaves only after the render that lifts the guard.
  const [isDone, setIsDone] = useState(false);
  const leave = useEffectEvent(() => openTab('Basket'));
  useEffect(() => {
    if (isDone) leave();
  }, [isDone]);

  /** The door to act on. Null, after showing the field that is wrong, if there is none yet. */
  const checkedDoor = () => {
    const { item, sizeIsValid, openingIsValid } = draft.now();
    if (sizeIsValid && openingIsValid) return item;
    haptics.error();
    list.current?.show(sizeIsValid ? 'opening' : 'customSize');
    return null;
  };
  const add = async () => {
    const item = checkedDoor();
    const added = item && (await addToOrder(item, draft.now().quantity, line?.id));
    if (added && (line || params.another)) setIsDone(true);
  };
  const changeModel = (model: DoorModel) => {
    draft.choose(draft.wantedOf(model));
    onModel(model.id);
  };
  const actions = {
    onEnlarge: () => setEnlarged(draft.now().item),
    onSave: () => setSaving(checkedDoor()),
    onTryOn: () => {
      const item = checkedDoor();
      if (item) stack.navigate('TryOn', doorParams(item.door.choice));
    },
  };

  return (
    <Page
      title={draft.model.name}
      scroll={false}
      header={<TitleBar draft={draft} checkedDoor={checkedDoor} onModel={changeModel} />}
      leftPane={isWide && <PreviewPane draft={draft} actions={actions} />}
      footer={
        <>
          <ReplacedNote draft={draft} />
          <PriceBar draft={draft} editing={Boolean(line)} onAdd={add} />
        </>
      }
    >
      <ChoiceList
        ref={list}
        draft={draft}
        actions={isWide ? null : actions}
        startAt={params.another ? 'opening' : params.focus}
      />
      {saving && <SaveSheet item={saving} designId={designId} onSaved={setDesignId} onClose={() => setSaving(null)} />}
      {enlarged && <ZoomView item={enlarged} onClose={() => setEnlarged(null)} />}
      {!isDone && <UnsavedGuard draft={draft} line={line} designId={designId} />}
    </Page>
  );
}
