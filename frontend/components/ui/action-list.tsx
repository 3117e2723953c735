import { Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Divider } from './card';
import { Icon, type IconName } from './icon';
import { Press } from './press';
import { SPACE } from './tokens';
import { Txt } from './txt';

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 0 },
  row: { minHeight: 54, flexDirection: 'row', alignItems: 'center', gap: SPACE.m, paddingVertical: SPACE.s },
  label: { flex: 1 },
});

export interface ListedAction {
  icon: IconName;
  label: string;
  onPress: () => void;
}

/** A card of rows that each lead somewhere. */
export const ActionList = ({ actions }: { actions: ListedAction[] }) => (
  <Card style={styles.card}>
    {actions.map(({ icon, label, onPress }, at) => (
      <Fragment key={label}>
        {at > 0 && <Divider />}
        <Press style={styles.row} onPress={onPress}>
          <Icon name={icon} color="link" />
          <Txt kind="strong" style={styles.label}>
            {label}
          </Txt>
          <Icon name="chevron-forward" size={18} color="inkFaint" />
        </Press>
      </Fragment>
    ))}
  </Card>
);
