import { describeItem } from '@doors/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ItemThumbnail } from '@/components/door/door-in-room';
import { SPACE, makeStyles } from '@/components/ui/tokens';
import { Txt } from '@/components/ui/txt';
import { useLocale } from '@/hooks/use-locale';
import type { NamedDoor } from '@/hooks/use-shown-door';

const useStyles = makeStyles(() => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m },
  words: { flex: 1, gap: 2 },
}));

/** A door's thumbnail and name, with a caption above or else its finish below. */
export function DoorLine({ door, above, children }: { door: NamedDoor; above?: string; children?: ReactNode }) {
  const styles = useStyles();
  const { item, name } = door;
  const { language } = useLocale();
  return (
    <View style={styles.row}>
      <ItemThumbnail item={item} width={44} />
      <View style={styles.words}>
        {above ? (
          <Txt kind="caption" color="inkFaint">
            {above}
          </Txt>
        ) : null}
        <Txt kind="strong">{name}</Txt>
        {!above && (
          <Txt kind="caption" color="inkSecond">
            {[item.name !== name && item.name, describeItem(item, language).finish].filter(Boolean).join(' · ')}
          </Txt>
        )}
      </View>
      {children}
    </View>
  );
}
