import {
  DOOR_TERMS,
  doorParams,
  OPTION_KINDS,
  type CatalogIndex,
  type DoorItem,
  type DoorModel,
  type Size,
} from '@doors/domain';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { IconTile } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Note } from '@/components/ui/note';
import { Page } from '@/components/ui/page';
import { GUTTER, SPACE } from '@/components/ui/tokens';
import type { StackRoutes } from '@/config/routes';
import { useAddToOrder } from '@/hooks/use-add-to-order';
import { useDoorDraft, useDrafted, type DoorDraft } from '@/hooks/use-door-draft';
import { useLocale } from '@/hooks/use-locale';
import { useRememberDoor } from '@/hooks/use-remember-door';
import { useStack } from '@/hooks/use-routing';
import { haptics } from '@/services/device/haptics';
import { useBasketLine } from '@/stores/basket';
import { CustomSize } from './custom-size';
import { OpeningButton } from './opening-sheet';
import { OptionRow } from './option-row';
import { Preview } from './preview';
import { PriceBar } from './price-bar';
import { SaveSheet } from './save-sheet';
import { ShareButton } from './share-button';
import { SizePicker } from './size-picker';

const PREVIEW_SHARE = 0.47;
/** With less room than this, as under a keyboard, the fields need all of it. */
const ROOM_FOR_PREVIEW = 280;
/** The title and price bars, until the layout reports what is left. */
const USUAL_BARS = 200;

const styles = StyleSheet.create({
  body: { flex: 1 },
  choices: { gap: SPACE.s, padding: GUTTER, paddingTop: 0 },
  rows: { gap: SPACE.m, paddingTop: SPACE.xs },
});

function ReplacedNote({ draft }: { draft: DoorDraft }) {
  const { t } = useTranslation();
  const { terms, language } = useLocale();
  const { caption, double } = DOOR_TERMS[language];
  const parts = useDrafted(draft, ({ replaced }) =>
    replaced.map((part) => ({ ...terms.optionKind, ...caption, leaves: double })[part]).join(', '),
  );
  return parts ? <Note text={t('configurator.replaced', { parts: parts.toLowerCase() })} /> : null;
}

interface ConfiguratorProps {
  model: DoorModel;
  index: CatalogIndex;
  params: StackRoutes['Configurator'];
}

export function Configurator({ model, index, params }: ConfiguratorProps) {
  const { t } = useTranslation();
  const stack = useStack();
  const addToOrder = useAddToOrder();
  const line = useBasketLine(params.lineId);
  const draft = useDoorDraft(model, index, params);
  useRememberDoor(draft);

  const [chosenQuantity, setQuantity] = useState<number>();
  const quantity = chosenQuantity ?? line?.quantity ?? 1;
  const [designId, setDesignId] = useState(params.designId);
  const [saving, setSaving] = useState<DoorItem | null>(null);
  const window = useWindowDimensions();
  const [room, setRoom] = useState(window.height - USUAL_BARS);
  const choices = useRef<ScrollView>(null);
  const sizeFieldsTop = useRef(0);

  // A small phone has room for the fields and their errors only once the chips above them have scrolled away.
  const showSizeFields = (animated = true) =>
    requestAnimationFrame(() => choices.current?.scrollTo({ y: sizeFieldsTop.current, animated }));
  // The next key would stop an animated scroll halfway.
  const followTyping = () => showSizeFields(false);
  const pickSize = (size: Size, isCustomSize: boolean) => {
    draft.chooseSize(size, isCustomSize);
    if (isCustomSize) showSizeFields();
  };
  /** The door to act on. Null, after showing the size's error, if there is none yet. */
  const checkedDoor = () => {
    const { item, sizeIsValid } = draft.now();
    if (sizeIsValid) return item;
    haptics.error();
    showSizeFields();
    return null;
  };
  const add = async () => {
    const item = checkedDoor();
    if (item && (await addToOrder(item, quantity, line?.id)) && line) stack.goBack();
  };
  const tryOn = () => {
    const item = checkedDoor();
    if (item) stack.navigate('TryOn', doorParams(item.door.choice));
  };

  return (
    <Page
      title={model.name}
      scroll={false}
      actions={<ShareButton checkedDoor={checkedDoor} />}
      footer={
        <PriceBar draft={draft} quantity={quantity} editing={Boolean(line)} onQuantity={setQuantity} onAdd={add} />
      }
    >
      <View style={styles.body} onLayout={(event) => setRoom(event.nativeEvent.layout.height)}>
        {room >= ROOM_FOR_PREVIEW && (
          <Preview
            draft={draft}
            height={Math.round(room * PREVIEW_SHARE)}
            onTryOn={tryOn}
            onSave={() => setSaving(checkedDoor())}
          />
        )}
        <ScrollView ref={choices} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.choices}>
          <View style={styles.rows} onLayout={(event) => (sizeFieldsTop.current = event.nativeEvent.layout.height)}>
            <ReplacedNote draft={draft} />
            {OPTION_KINDS.map((kind) => (
              <OptionRow key={kind} kind={kind} draft={draft} />
            ))}
            <SizePicker draft={draft} onChoose={pickSize} />
          </View>
          <CustomSize draft={draft} onType={followTyping} />
          <OpeningButton model={model} onChoose={pickSize} />
          <ListRow
            lead={<IconTile name="swap-horizontal" tint="green" />}
            title={t('configurator.shortOfSpace')}
            detail={t('configurator.shortOfSpaceHint')}
            onPress={() => stack.navigate('Systems')}
          />
        </ScrollView>
      </View>
      {saving && <SaveSheet item={saving} designId={designId} onSaved={setDesignId} onClose={() => setSaving(null)} />}
    </Page>
  );
}
