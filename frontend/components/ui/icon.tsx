import type { Palette } from '@doors/domain';
import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';
import { RADIUS, TINTS, usePalette } from './tokens';

export type IconName = keyof typeof Ionicons.glyphMap;

/** An icon is decoration: the control around it carries the label. */
export function Icon({ name, size = 22, color = 'ink' }: { name: IconName; size?: number; color?: keyof Palette }) {
  return <Ionicons name={name} size={size} color={usePalette()[color]} aria-hidden />;
}

export function IconTile({ name, tint, size = 52 }: { name: IconName; tint: keyof typeof TINTS; size?: number }) {
  const tile = { width: size, height: size, borderRadius: RADIUS.m, backgroundColor: `${TINTS[tint]}1F` };
  return (
    <View aria-hidden style={[tile, { alignItems: 'center', justifyContent: 'center' }]}>
      <Ionicons name={name} size={size / 2} color={TINTS[tint]} />
    </View>
  );
}
