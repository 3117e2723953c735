import type { Highlights } from '@doors/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DrawnModel } from '@/components/door/model-picture';
import { ROOM_ASPECT } from '@/components/door/room';
import { Icon } from '@/components/ui/icon';
import { useIsWide } from '@/components/ui/layout';
import { Photo } from '@/components/ui/photo';
import { Press } from '@/components/ui/press';
import { RADIUS, SPACE, makeStyles } from '@/components/ui/tokens';
import { Txt } from '@/components/ui/txt';
import { useCatalog } from '@/hooks/use-catalog';
import { useOpenTab, useStack } from '@/hooks/use-routing';

export const LEAD_HEIGHT = { phone: 151, wide: 251 };

const useStyles = makeStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    padding: SPACE.s,
    borderRadius: RADIUS.l,
    backgroundColor: colors.card,
  },
  wide: { gap: SPACE.xl, paddingRight: SPACE.xl },
  picture: { overflow: 'hidden', borderRadius: RADIUS.m },
  words: { flex: 1, gap: 2, marginRight: -SPACE.s },
}));

/** Stands in for the photo, once the catalog is there to draw from. */
function DrawnDoor({ modelId, ...size }: { modelId: string; width: number; height: number }) {
  const index = useCatalog()?.index;
  const model = index?.models.get(modelId);
  return index && model && <DrawnModel model={model} index={index} {...size} />;
}

/** Shows the finest door in the catalog, and opens it in the configurator. */
export function LeadCard({ door }: { door: Highlights['door'] | undefined }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const stack = useStack();
  const openTab = useOpenTab();
  const isWide = useIsWide();
  const height = LEAD_HEIGHT[isWide ? 'wide' : 'phone'] - 2 * SPACE.s;
  const size = { width: height * ROOM_ASPECT, height };
  return (
    <Press
      style={[styles.card, isWide && styles.wide]}
      onPress={() => (door ? stack.navigate('Configurator', { modelId: door.id }) : openTab('Doors'))}
    >
      <View aria-hidden style={styles.picture}>
        <Photo
          ofDoor
          url={door?.imageUrl}
          fallback={door ? <DrawnDoor modelId={door.id} {...size} /> : false}
          {...size}
        />
      </View>
      <View style={styles.words}>
        <Txt kind={isWide ? 'headline' : 'heading'} maxFontSizeMultiplier={1.4}>
          {t('home.lead')}
        </Txt>
        <Txt kind={isWide ? 'body' : 'small'} color="inkSecond" maxFontSizeMultiplier={1.4}>
          {t('home.leadHint')}
        </Txt>
      </View>
      <Icon name="chevron-forward" size={20} color="inkSecond" />
    </Press>
  );
}
