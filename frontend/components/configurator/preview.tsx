import { itemSummary } from '@doors/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DoorInRoom } from '@/components/door/door-in-room';
import { Icon, type IconName } from '@/components/ui/icon';
import { Press } from '@/components/ui/press';
import { useContentWidth } from '@/components/ui/layout';
import { GUTTER, RADIUS, SchemeContext, SPACE, TARGET, makeStyles } from '@/components/ui/tokens';
import { Txt } from '@/components/ui/txt';
import { useDrafted, type DoorDraft } from '@/hooks/use-door-draft';
import { useLocale } from '@/hooks/use-locale';
import { ZoomView } from './zoom-view';

/** The controls stand on the wall at each side, and the door never reaches them. */
const SIDE_WIDTH = 88;

const useStyles = makeStyles((colors) => ({
  frame: { marginHorizontal: GUTTER, marginBottom: SPACE.s, overflow: 'hidden', borderRadius: RADIUS.l },
  side: { position: 'absolute', top: SPACE.s, width: SIDE_WIDTH, gap: SPACE.xs, alignItems: 'center' },
  left: { left: 0 },
  right: { right: 0 },
  control: { alignItems: 'center', gap: 1 },
  disc: {
    width: TARGET,
    height: TARGET,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.card,
  },
  size: { marginTop: SPACE.m },
  caption: { fontSize: 12, lineHeight: 15 },
}));

function WallControl({ icon, label, onPress }: { icon: IconName; label: string; onPress: () => void }) {
  const styles = useStyles();
  return (
    <Press style={styles.control} onPress={onPress}>
      <View style={styles.disc}>
        <Icon name={icon} color="link" />
      </View>
      <Txt kind="tag" color="inkSecond" center maxFontSizeMultiplier={1.15} style={styles.caption}>
        {label}
      </Txt>
    </Press>
  );
}

interface PreviewProps {
  draft: DoorDraft;
  height: number;
  onTryOn: () => void;
  onSave: () => void;
}

export function Preview({ draft, height, onTryOn, onSave }: PreviewProps) {
  const item = useDrafted(draft, (state) => state.item);
  const styles = useStyles();
  const { t } = useTranslation();
  const { language } = useLocale();
  const [zoomed, setZoomed] = useState(false);
  const doorRoom = useContentWidth() - 2 * SIDE_WIDTH;
  const { look } = item.door;
  const label = `${item.name}: ${itemSummary(item, language)}`;
  return (
    <View testID="door-preview" style={styles.frame}>
      {/* The room is a lit picture in both themes. */}
      <SchemeContext value="light">
        <DoorInRoom look={look} height={height} maxDoorWidth={doorRoom} label={label} />
        <View style={[styles.side, styles.left]}>
          <WallControl icon="expand-outline" label={t('configurator.enlarge')} onPress={() => setZoomed(true)} />
          <Txt
            aria-hidden
            kind="caption"
            color="inkSecond"
            center
            maxFontSizeMultiplier={1.15}
            style={[styles.caption, styles.size]}
          >
            {`${look.widthMm} × ${look.heightMm}\n${t('common.mm')}`}
          </Txt>
        </View>
        <View style={[styles.side, styles.right]}>
          <WallControl icon="scan-outline" label={t('configurator.tryOn')} onPress={onTryOn} />
          <WallControl icon="bookmark-outline" label={t('configurator.save.title')} onPress={onSave} />
        </View>
        {zoomed && <ZoomView look={look} label={label} onClose={() => setZoomed(false)} />}
      </SchemeContext>
    </View>
  );
}
