import { itemSummary } from '@doors/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ItemThumbnail } from '@/components/door/door-in-room';
import { SPACE, themed } from '@/components/ui/tokens';
import { Txt } from '@/components/ui/txt';
import type { NamedDoor } from '@/hooks/use-shown-door';
import { useWords } from '@/hooks/use-words';

const useSheet = themed(() => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m },
  words: { flex: 1, gap: 2 },
}));

/** A door's thumbnail and name, with a caption above or else its options below. */
export function DoorLine({ door, above, children }: { door: NamedDoor; above?: string; children?: ReactNode }) {
  const sheet = useSheet();
  const { language } = useWords();
  return (
    <View style={sheet.row}>
      <ItemThumbnail item={door.item} width={44} />
      <View style={sheet.words}>
        {above ? (
          <Txt kind="caption" color="inkFaint">
            {above}
          </Txt>
        ) : null}
        <Txt kind="strong">{door.name}</Txt>
        {!above && (
          <Txt kind="caption" color="inkSecond">
            {itemSummary(door.item, language)}
          </Txt>
        )}
      </View>
      {children}
    </View>
  );
}
