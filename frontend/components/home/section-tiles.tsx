import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconTile } from '@/components/ui/icon';
import { useIsWide } from '@/components/ui/layout';
import { Press } from '@/components/ui/press';
import { RADIUS, SPACE, makeStyles } from '@/components/ui/tokens';
import { Txt } from '@/components/ui/txt';
import { useOpenTab, useStack } from '@/hooks/use-routing';
import { LEAD_HEIGHT } from './lead-card';

const SECTIONS = [
  { route: 'Doors', icon: 'albums', tint: 'blue' },
  { route: 'Premium', icon: 'diamond', tint: 'purple' },
  { route: 'Categories', icon: 'construct', tint: 'amber' },
  { route: 'Systems', icon: 'swap-horizontal', tint: 'green' },
  { route: 'Stores', icon: 'location', tint: 'rose' },
  { route: 'Feedback', icon: 'chatbubble-ellipses', tint: 'teal' },
] as const;

const useStyles = makeStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.m },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    alignItems: 'center',
    gap: SPACE.s,
    paddingVertical: SPACE.m,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.l,
    backgroundColor: colors.card,
  },
  wide: { flexBasis: '30%', minHeight: (LEAD_HEIGHT.wide - SPACE.m) / 2, justifyContent: 'center' },
}));

export function SectionTiles() {
  const styles = useStyles();
  const { t } = useTranslation();
  const stack = useStack();
  const openTab = useOpenTab();
  const isWide = useIsWide();
  return (
    <View style={styles.grid}>
      {SECTIONS.map(({ route, icon, tint }) => (
        <Press
          key={route}
          style={[styles.tile, isWide && styles.wide]}
          onPress={() => (route === 'Doors' ? openTab(route) : stack.navigate(route))}
        >
          <IconTile name={icon} tint={tint} />
          <Txt kind="label" center maxFontSizeMultiplier={1.6}>
            {t(`home.tiles.${route}`)}
          </Txt>
        </Press>
      ))}
    </View>
  );
}
