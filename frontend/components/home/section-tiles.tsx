import { Block } from '@/components/ui/bare';
import { GlyphTile } from '@/components/ui/glyph';
import { Press } from '@/components/ui/press';
import { ROUND, SPACE, themed } from '@/components/ui/tokens';
import { Txt } from '@/components/ui/txt';
import { useOpenTab, useStack } from '@/hooks/use-routing';
import { useWords } from '@/hooks/use-words';

const SECTIONS = [
  { route: 'Doors', icon: 'albums', tint: 'blue' },
  { route: 'Premium', icon: 'diamond', tint: 'purple' },
  { route: 'Categories', icon: 'construct', tint: 'amber' },
  { route: 'Systems', icon: 'swap-horizontal', tint: 'green' },
  { route: 'Stores', icon: 'location', tint: 'rose' },
  { route: 'Feedback', icon: 'chatbubble-ellipses', tint: 'teal' },
] as const;

const useSheet = themed((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.m },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    alignItems: 'center',
    gap: SPACE.s,
    paddingVertical: SPACE.m,
    paddingHorizontal: SPACE.xs,
    borderRadius: ROUND.l,
    backgroundColor: colors.card,
  },
}));

export function SectionTiles() {
  const sheet = useSheet();
  const { t } = useWords();
  const stack = useStack();
  const openTab = useOpenTab();
  return (
    <Block style={sheet.grid}>
      {SECTIONS.map(({ route, icon, tint }) => (
        <Press
          key={route}
          style={sheet.tile}
          onPress={() => (route === 'Doors' ? openTab(route) : stack.navigate(route))}
        >
          <GlyphTile name={icon} tint={tint} />
          <Txt kind="label" center maxFontSizeMultiplier={1.6}>
            {t(`home.tiles.${route}`)}
          </Txt>
        </Press>
      ))}
    </Block>
  );
}
