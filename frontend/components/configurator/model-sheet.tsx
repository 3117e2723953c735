import { itemOfDoor, itemPrice, reconcileDoor, searchByName, type DoorModel } from '@doors/domain';
import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ItemThumbnail } from '@/components/door/door-in-room';
import { ActionButton } from '@/components/ui/buttons';
import { Chip } from '@/components/ui/chip';
import { Icon } from '@/components/ui/icon';
import { Press } from '@/components/ui/press';
import { Row } from '@/components/ui/row';
import { SearchBox } from '@/components/ui/search-box';
import { Sheet } from '@/components/ui/sheet';
import { SPACE } from '@/components/ui/tokens';
import { Txt } from '@/components/ui/txt';
import type { DoorDraft } from '@/hooks/use-door-draft';
import { useLocale } from '@/hooks/use-locale';
import { haptics } from '@/services/device/haptics';

const PAGE = 12;
const GLAZING = [
  { glazed: true, label: 'doors.glazed' },
  { glazed: false, label: 'doors.solid' },
] as const;

const styles = StyleSheet.create({
  models: { gap: SPACE.m },
  model: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m },
  words: { flex: 1 },
});

interface ModelSheetProps {
  draft: DoorDraft;
  onPick: (model: DoorModel) => void;
  onClose: () => void;
}

/** A model as it would look, and what it would cost, with the choices made so far. */
function ModelRow({ draft, model, onPick }: Omit<ModelSheetProps, 'onClose'> & { model: DoorModel }) {
  const { money } = useLocale();
  const door = reconcileDoor(model, draft.index, draft.wantedOf(model));
  if (!door) return null;
  const item = itemOfDoor(door);
  const chosen = model.id === draft.model.id;
  return (
    <Press role="radio" aria-checked={chosen} style={styles.model} onPress={() => onPick(model)}>
      <ItemThumbnail item={item} />
      <View style={styles.words}>
        <Txt kind="strong">{model.name}</Txt>
        <Txt kind="small" color="inkSecond">
          {[model.collection, door.options.color?.name].join(' · ')}
        </Txt>
        <Txt kind="label" color="link">
          {money(itemPrice(item))}
        </Txt>
      </View>
      {chosen && <Icon name="checkmark-circle" color="link" />}
    </Press>
  );
}

export function ModelSheet({ draft, onPick, onClose }: ModelSheetProps) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const [search, setSearch] = useState('');
  const [glazed, setGlazed] = useState<boolean | null>(null);
  const [shown, setShown] = useState(PAGE);
  // The doors of one flat usually come from one collection.
  const models = useMemo(() => {
    const isOther = (model: DoorModel) => Number(model.collection !== draft.model.collection);
    return [...draft.index.models.values()].sort((a, b) => isOther(a) - isOther(b));
  }, [draft]);
  const found = searchByName(models, useDeferredValue(search)).filter(
    (model) => model.glazed === (glazed ?? model.glazed),
  );
  const pick = (model: DoorModel) => {
    haptics.choice();
    onPick(model);
    onClose();
  };

  return (
    <Sheet title={t('configurator.model.change')} onClose={onClose}>
      <SearchBox onChange={setSearch} />
      <Row>
        {GLAZING.map((kind) => (
          <Chip
            key={kind.label}
            role="checkbox"
            label={t(kind.label)}
            chosen={glazed === kind.glazed}
            onPress={() => setGlazed(glazed === kind.glazed ? null : kind.glazed)}
          />
        ))}
      </Row>
      {/* The sheet keeps its height, so the search box stays put as the list shortens. */}
      <View style={[styles.models, { minHeight: height * 0.7 }]}>
        <Txt kind="small" color="inkSecond">
          {t(found.length > 0 ? 'configurator.model.kept' : 'configurator.model.none')}
        </Txt>
        <View role="radiogroup" aria-label={t('configurator.model.list')} style={styles.models}>
          {found.slice(0, shown).map((model) => (
            <ModelRow key={model.id} draft={draft} model={model} onPick={pick} />
          ))}
        </View>
        {found.length > shown && (
          <ActionButton
            compact
            look="soft"
            label={t('configurator.model.more')}
            onPress={() => setShown(shown + PAGE)}
          />
        )}
      </View>
    </Sheet>
  );
}
