import { itemSummary, ROOM_COLORS, type DoorItem, type Extent, type Language } from '@doors/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DoorInRoom } from '@/components/door/door-in-room';
import { FLOOR_SHARE } from '@/components/door/room';
import { RoundButton } from '@/components/ui/buttons';
import { Icon, type IconName } from '@/components/ui/icon';
import { Press } from '@/components/ui/press';
import { Row } from '@/components/ui/row';
import { RADIUS, SPACE, TARGET, makeStyles } from '@/components/ui/tokens';
import { Txt } from '@/components/ui/txt';
import { useDrafted, type DoorDraft } from '@/hooks/use-door-draft';
import { useLocale } from '@/hooks/use-locale';

/** The floor is at least this deep under buttons, so that they never cover the door. */
const BUTTON_FLOOR = TARGET + SPACE.m;
/** A picture any lower has no room for buttons. */
export const SMALLEST_PREVIEW = 190;
/** A thumbnail shows the picture's middle, this wide for its height. */
export const THUMBNAIL_RATIO = 0.8;

const useStyles = makeStyles((colors) => ({
  floor: { backgroundColor: ROOM_COLORS.floorNear },
  enlarge: { position: 'absolute', top: SPACE.s, right: SPACE.s },
  buttons: {
    position: 'absolute',
    left: SPACE.s,
    right: SPACE.s,
    bottom: 0,
    height: BUTTON_FLOOR,
    justifyContent: 'center',
  },
  button: {
    flexShrink: 1,
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.m,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.card,
  },
  label: { flexShrink: 1 },
}));

export interface DoorActions {
  onEnlarge: () => void;
  onTryOn: () => void;
  onSave: () => void;
}

export const doorLabel = (item: DoorItem, language: Language) => `${item.name}: ${itemSummary(item, language)}`;

/** The door as it is configured now, in its room. */
export function Preview({ draft, width, height }: Extent & { draft: DoorDraft }) {
  const item = useDrafted(draft, (state) => state.item);
  const styles = useStyles();
  const { language } = useLocale();
  const wallAndFloor =
    height < SMALLEST_PREVIEW ? height : Math.min(height, (height - BUTTON_FLOOR) / (1 - FLOOR_SHARE));
  // The door stays clear of the Enlarge button, which in a tall pane is well above it.
  const sideWall = height > 2.5 * width ? SPACE.xl : BUTTON_FLOOR;
  return (
    <View style={[styles.floor, { width, height }]}>
      <DoorInRoom
        look={item.door.look}
        height={Math.round(wallAndFloor)}
        maxDoorWidth={Math.min(width - 2 * sideWall, height * THUMBNAIL_RATIO - SPACE.xs)}
        label={doorLabel(item, language)}
      />
    </View>
  );
}

function FloorButton({ icon, label, onPress }: { icon: IconName; label: string; onPress: () => void }) {
  const styles = useStyles();
  return (
    <Press style={styles.button} onPress={onPress}>
      <Icon name={icon} size={18} />
      <Txt kind="label" numberOfLines={1} adjustsFontSizeToFit maxFontSizeMultiplier={1.3} style={styles.label}>
        {label}
      </Txt>
    </Press>
  );
}

/** Laid over a large `Preview`. */
export function PreviewButtons({ onEnlarge, onTryOn, onSave }: DoorActions) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <>
      <RoundButton icon="expand-outline" label={t('configurator.enlarge')} style={styles.enlarge} onPress={onEnlarge} />
      <Row style={styles.buttons}>
        <FloorButton icon="scan-outline" label={t('configurator.tryOn')} onPress={onTryOn} />
        <FloorButton icon="bookmark-outline" label={t('configurator.save.title')} onPress={onSave} />
      </Row>
    </>
  );
}
