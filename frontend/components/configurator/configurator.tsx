import { doorParams, OPTION_KINDS, type CatalogIndex, type DoorModel, type Size } from '@doors/domain';
import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GlyphTile } from '@/components/ui/glyph';
import { Page } from '@/components/ui/page';
import { ListRow, Note } from '@/components/ui/surfaces';
import { GUTTER, SPACE } from '@/components/ui/tokens';
import type { StackRoutes } from '@/config/routes';
import { useAddToOrder } from '@/hooks/use-add-to-order';
import { useDoorDraft } from '@/hooks/use-door-draft';
import { useRememberDoor } from '@/hooks/use-remember-door';
import { useStack } from '@/hooks/use-routing';
import { useWords } from '@/hooks/use-words';
import { feel } from '@/services/device/haptics';
import { useBasketLine } from '@/stores/basket';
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

const sheet = StyleSheet.create({
  body: { flex: 1 },
  choices: { gap: SPACE.m, padding: GUTTER, paddingTop: SPACE.xs },
});

interface ConfiguratorProps {
  model: DoorModel;
  index: CatalogIndex;
  params: StackRoutes['Configurator'];
}

export function Configurator({ model, index, params }: ConfiguratorProps) {
  const { t, terms } = useWords();
  const stack = useStack();
  const addToOrder = useAddToOrder();
  const line = useBasketLine(params.lineId);
  const { item, replaced, typed, sizeIsValid, chooseOption, chooseSize, typeSize } = useDoorDraft(model, index, params);
  const { choice } = item.door;
  useRememberDoor(choice);

  const [chosenQuantity, setQuantity] = useState<number>();
  const quantity = chosenQuantity ?? line?.quantity ?? 1;
  const [designId, setDesignId] = useState(params.designId);
  const [saving, setSaving] = useState(false);
  const window = useWindowDimensions();
  const [room, setRoom] = useState(window.height - USUAL_BARS);
  const choices = useRef<ScrollView>(null);
  const sizeTop = useRef(0);

  const showSize = () => choices.current?.scrollTo({ y: sizeTop.current });
  const pickSize = (size: Size, isCustomSize: boolean) => {
    chooseSize(size, isCustomSize);
    // The fields open under the chips, which may be at the bottom edge.
    if (isCustomSize) requestAnimationFrame(showSize);
  };
  /** False, after showing the size's error, if there is no door to act on yet. */
  const checkSize = () => {
    if (sizeIsValid) return true;
    feel.error();
    showSize();
    return false;
  };
  const add = async () => {
    if (checkSize() && (await addToOrder(item, quantity, line?.id)) && line) stack.goBack();
  };
  const replacedParts = replaced.map((part) => (part === 'size' ? t('configurator.size') : terms.optionKind[part]));

  return (
    <Page
      title={model.name}
      scroll={false}
      actions={<ShareButton item={item} mayShare={checkSize} />}
      footer={<PriceBar item={item} quantity={quantity} editing={Boolean(line)} onQuantity={setQuantity} onAdd={add} />}
    >
      <View style={sheet.body} onLayout={(event) => setRoom(event.nativeEvent.layout.height)}>
        {room >= ROOM_FOR_PREVIEW && (
          <Preview
            item={item}
            height={Math.round(room * PREVIEW_SHARE)}
            onTryOn={() => checkSize() && stack.navigate('TryOn', doorParams(choice))}
            onSave={() => setSaving(checkSize())}
          />
        )}
        <ScrollView ref={choices} keyboardShouldPersistTaps="handled" contentContainerStyle={sheet.choices}>
          {replaced.length > 0 && (
            <Note text={t('configurator.replaced', { parts: replacedParts.join(', ').toLowerCase() })} />
          )}
          {OPTION_KINDS.map((kind) => (
            <OptionRow
              key={kind}
              kind={kind}
              model={model}
              index={index}
              chosenId={choice[`${kind}Id`]}
              onChoose={chooseOption}
            />
          ))}
          <View onLayout={(event) => (sizeTop.current = event.nativeEvent.layout.y)}>
            <SizePicker
              model={model}
              widthMm={choice.widthMm}
              heightMm={choice.heightMm}
              typed={typed}
              onChoose={pickSize}
              onType={typeSize}
            />
          </View>
          <ListRow
            lead={<GlyphTile name="swap-horizontal" tint="green" />}
            title={t('configurator.shortOfSpace')}
            detail={t('configurator.shortOfSpaceHint')}
            onPress={() => stack.navigate('Systems')}
          />
        </ScrollView>
      </View>
      {saving && <SaveSheet item={item} designId={designId} onSaved={setDesignId} onClose={() => setSaving(false)} />}
    </Page>
  );
}
