import { DOOR_TERMS, ROOM_MAX } from '@doors/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/ui/chip';
import { Field } from '@/components/ui/field';
import { SPACE } from '@/components/ui/tokens';
import { useDrafted, type DoorDraft } from '@/hooks/use-door-draft';
import { useLocale } from '@/hooks/use-locale';
import { ChipGroup, ChoiceGroup } from './choice-group';

const USUAL_ROOMS = ['bedroom', 'child', 'living', 'kitchen', 'bathroom', 'wc', 'study', 'storeroom'] as const;

const styles = StyleSheet.create({ name: { paddingTop: SPACE.s } });

export function useUsualRooms(): string[] {
  const { t } = useTranslation();
  return USUAL_ROOMS.map((room) => t(`configurator.room.${room}`));
}

interface RoomPickerProps {
  draft: DoorDraft;
  /** The room's name is typed, in `RoomName`. */
  isOther: boolean;
  onOther: (isOther: boolean) => void;
}

export function RoomPicker({ draft, isOther, onOther }: RoomPickerProps) {
  const { t } = useTranslation();
  const title = DOOR_TERMS[useLocale().language].caption.room;
  const chosen = useDrafted(draft, ({ choice }) => !isOther && choice.room);
  const choose = (room: string) => {
    draft.choose({ room });
    onOther(room === '');
  };
  return (
    <ChoiceGroup title={title} detail={t('configurator.optional')}>
      <ChipGroup label={title}>
        {useUsualRooms().map((room) => (
          <Chip key={room} label={room} chosen={room === chosen} onPress={() => choose(room)} />
        ))}
        <Chip label={t('configurator.room.other')} chosen={isOther} onPress={() => isOther || choose('')} />
      </ChipGroup>
    </ChoiceGroup>
  );
}

export function RoomName({ draft }: { draft: DoorDraft }) {
  const { t } = useTranslation();
  const typed = useDrafted(draft, ({ wanted }) => wanted.room ?? '');
  return (
    <View style={styles.name}>
      <Field
        autoFocus={typed === ''}
        label={t('configurator.room.name')}
        hint={t('configurator.room.limit', { max: ROOM_MAX })}
        value={typed}
        maxLength={ROOM_MAX}
        enterKeyHint="done"
        onChangeText={(room) => draft.choose({ room })}
      />
    </View>
  );
}
