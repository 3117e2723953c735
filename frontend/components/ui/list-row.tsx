import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from './card';
import { Icon } from './icon';
import { Press } from './press';
import { SPACE } from './tokens';
import { Txt } from './txt';

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', padding: SPACE.m },
  text: { flex: 1, gap: 2 },
});

interface ListRowProps {
  /** A 64 thumbnail or an icon tile. */
  lead?: ReactNode;
  title: string;
  detail?: string;
  children?: ReactNode;
  onPress: () => void;
}

/** A card that leads to another screen. */
export const ListRow = ({ lead, title, detail, children, onPress }: ListRowProps) => (
  <Press onPress={onPress}>
    <Card style={styles.row}>
      {lead}
      <View style={styles.text}>
        <Txt kind="strong">{title}</Txt>
        {detail ? (
          <Txt kind="small" color="inkSecond">
            {detail}
          </Txt>
        ) : null}
        {children}
      </View>
      <Icon name="chevron-forward" size={18} color="inkFaint" />
    </Card>
  </Press>
);
