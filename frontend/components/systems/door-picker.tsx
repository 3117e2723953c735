import { formatCount, reconcileDoor, sameChoice, searchByName } from '@doors/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { ActionButton } from '@/components/ui/buttons';
import { Icon } from '@/components/ui/icon';
import { Press } from '@/components/ui/press';
import { SearchBox } from '@/components/ui/search-box';
import { Sheet } from '@/components/ui/sheet';
import { SPACE, makeStyles } from '@/components/ui/tokens';
import { Txt } from '@/components/ui/txt';
import { useLocale } from '@/hooks/use-locale';
import { useRefusalToast } from '@/hooks/use-refusal-toast';
import { nameDoor, type NamedDoor } from '@/hooks/use-shown-door';
import { haptics } from '@/services/device/haptics';
import type { LoadedCatalog } from '@/stores/catalog';
import { useDesigns } from '@/stores/designs';
import { setPreference, usePreference } from '@/stores/preferences';
import { DoorLine } from './door-line';

const AT_A_TIME = 10;

const useStyles = makeStyles(() => ({ list: { gap: SPACE.m } }));

interface DoorGroupProps<Entry> {
  title: string;
  entries: readonly Entry[];
  /** Asked only for the entries that show, since there may be thousands. */
  doorOf: (entry: Entry) => NamedDoor | null;
  current: NamedDoor;
  onPick: (door: NamedDoor) => void;
}

function DoorGroup<Entry>({ title, entries, doorOf, current, onPick }: DoorGroupProps<Entry>) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { language } = useLocale();
  const [count, setCount] = useState(AT_A_TIME);
  if (entries.length === 0) return null;
  const doors = entries.slice(0, count).flatMap((entry) => doorOf(entry) ?? []);
  const left = entries.length - count;
  return (
    <>
      <Txt kind="label" color="inkFaint" role="heading" aria-level={2}>
        {title}
      </Txt>
      <View role="radiogroup" aria-label={title} style={styles.list}>
        {doors.map((door, at) => {
          const chosen = door.name === current.name && sameChoice(door.choice, current.choice);
          return (
            <Press key={`${at} ${door.choice.modelId}`} role="radio" aria-checked={chosen} onPress={() => onPick(door)}>
              <DoorLine door={door}>{chosen && <Icon name="checkmark-circle" color="link" />}</DoorLine>
            </Press>
          );
        })}
      </View>
      {left > 0 && (
        <ActionButton
          compact
          look="soft"
          label={t('systems.door.more', { figure: formatCount(left, language) })}
          onPress={() => setCount(count + AT_A_TIME)}
        />
      )}
    </>
  );
}

interface DoorPickerProps {
  loaded: LoadedCatalog;
  current: NamedDoor;
  onClose: () => void;
}

/** Picks the door that the systems are shown with: the last configured one, a saved design, or any model. */
export function DoorPicker({ loaded: { catalog, index }, current, onClose }: DoorPickerProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const [search, setSearch] = useState('');
  const named = (doors: (NamedDoor | null)[]) =>
    searchByName(
      doors.filter((door) => door !== null),
      search,
    );
  const last = named([nameDoor(usePreference('lastDoor'), index)]);
  const saved = named(useDesigns().map((design) => nameDoor(design, index, design.name)));
  const models = searchByName(catalog.models, search);
  const wentThrough = useRefusalToast();
  const onPick = (door: NamedDoor) => {
    haptics.choice();
    void setPreference('pickedDoor', { name: door.name, choice: door.choice }).then(wentThrough);
    onClose();
  };
  const shared = { current, onPick };
  return (
    <Sheet title={t('systems.door.pick')} onClose={onClose}>
      <SearchBox onChange={setSearch} />
      {/* Its height keeps the search box still while the results shrink. */}
      <View style={[styles.list, { minHeight: height * 0.75 }]}>
        <DoorGroup title={t('systems.door.last')} entries={last} doorOf={(door) => door} {...shared} />
        <DoorGroup title={t('systems.door.saved')} entries={saved} doorOf={(door) => door} {...shared} />
        <DoorGroup
          title={t('systems.door.models')}
          entries={models}
          doorOf={(model) => nameDoor(reconcileDoor(model, index)?.choice, index)}
          {...shared}
        />
        {last.length + saved.length + models.length === 0 && (
          <Txt center color="inkSecond">
            {t('systems.door.none')}
          </Txt>
        )}
      </View>
    </Sheet>
  );
}
