import type { fittingRows } from '@doors/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconTile } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { SPACE } from '@/components/ui/tokens';
import type { DoorDraft } from '@/hooks/use-door-draft';
import { useProjectLinks } from '@/hooks/use-project-links';
import { CustomSize } from '../rows/custom-size';
import { DirectionPicker } from '../rows/direction-picker';
import { FittingRow } from '../rows/fitting-row';
import { OpeningFields } from '../rows/opening-fields';
import { QuantityRow } from '../rows/quantity-row';
import { RoomName, RoomPicker, useUsualRooms } from '../rows/room-picker';
import { SizePicker } from '../rows/size-picker';
import { FIELD_SECTIONS, type FieldSection } from './sections';
import type { SectionScroll } from './use-section-scroll';

const styles = StyleSheet.create({ systems: { paddingTop: SPACE.xl } });

interface FieldSectionsProps extends Pick<SectionScroll, 'reveal' | 'sectionProps'> {
  draft: DoorDraft;
  fittings: ReturnType<typeof fittingRows>;
  startAt?: FieldSection;
}

/** Everything beneath the door's finish. */
export function FieldSections({ draft, fittings, startAt, reveal, sectionProps }: FieldSectionsProps) {
  const { t } = useTranslation();
  const { openSystems } = useProjectLinks();
  const [isOtherRoom, setIsOtherRoom] = useState(![...useUsualRooms(), ''].includes(draft.now().choice.room));

  const sections: Record<FieldSection, ReactNode> = {
    opening: <OpeningFields draft={draft} autoFocus={startAt === 'opening'} onType={() => reveal('opening')} />,
    size: <SizePicker draft={draft} onCustom={() => reveal('size')} />,
    customSize: <CustomSize draft={draft} onType={() => reveal('customSize')} />,
    direction: <DirectionPicker draft={draft} />,
    room: <RoomPicker draft={draft} isOther={isOtherRoom} onOther={setIsOtherRoom} />,
    roomName: isOtherRoom && <RoomName draft={draft} />,
    quantity: <QuantityRow draft={draft} />,
    fittings: fittings.map((row) => <FittingRow key={row.category.id} draft={draft} {...row} />),
  };
  return (
    <>
      {FIELD_SECTIONS.map((section) => (
        <View key={section} {...sectionProps(section)}>
          {sections[section]}
        </View>
      ))}
      <View style={styles.systems}>
        <ListRow
          lead={<IconTile name="swap-horizontal" tint="green" />}
          title={t('configurator.shortOfSpace')}
          detail={t('configurator.shortOfSpaceHint')}
          onPress={() => openSystems(draft.now().choice)}
        />
      </View>
    </>
  );
}
