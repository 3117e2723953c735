import { StyleSheet, View } from 'react-native';
import { SPACE } from './tokens';
import { Txt } from './txt';

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACE.m },
  label: { flexShrink: 1 },
  value: { flexShrink: 1, maxWidth: '100%' },
});

/** A caption on the left and its value on the right; a long value drops beneath its caption. */
export const Fact = ({ label, value, strong }: { label: string; value: string; strong?: boolean }) => (
  <View accessible style={styles.fact}>
    <Txt kind={strong ? 'heading' : 'small'} color={strong ? 'ink' : 'inkSecond'} style={styles.label}>
      {label}
    </Txt>
    <Txt kind={strong ? 'heading' : 'small'} style={styles.value}>
      {value}
    </Txt>
  </View>
);
