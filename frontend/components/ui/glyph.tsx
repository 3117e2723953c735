import type { Palette } from '@doors/domain';
import Ionicons from '@expo/vector-icons/Ionicons';
import { Block } from './bare';
import { ROUND, TINTS, usePalette } from './tokens';

export type GlyphName = keyof typeof Ionicons.glyphMap;

/** An icon is decoration: the control around it carries the label. */
export function Glyph({ name, size = 22, color = 'ink' }: { name: GlyphName; size?: number; color?: keyof Palette }) {
  return <Ionicons name={name} size={size} color={usePalette()[color]} aria-hidden />;
}

export function GlyphTile({ name, tint, size = 52 }: { name: GlyphName; tint: keyof typeof TINTS; size?: number }) {
  const tile = { width: size, height: size, borderRadius: ROUND.m, backgroundColor: `${TINTS[tint]}1F` };
  return (
    <Block aria-hidden style={[tile, { alignItems: 'center', justifyContent: 'center' }]}>
      <Ionicons name={name} size={size / 2} color={TINTS[tint]} />
    </Block>
  );
}
