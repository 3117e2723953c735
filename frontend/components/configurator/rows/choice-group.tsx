import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/components/ui/row';
import { SPACE } from '@/components/ui/tokens';
import { Txt } from '@/components/ui/txt';

const styles = StyleSheet.create({ group: { gap: SPACE.s, paddingTop: SPACE.m }, chips: { flexWrap: 'wrap' } });

/** One choice under its title. `detail` is what is chosen, or a hint. */
export const ChoiceGroup = ({ title, detail, children }: { title: string; detail: string; children: ReactNode }) => (
  <View style={styles.group}>
    <Txt kind="strong" role="heading" aria-level={2}>
      {title}{' '}
      <Txt kind="small" color="inkSecond">
        {detail}
      </Txt>
    </Txt>
    {children}
  </View>
);

export const ChipGroup = ({ label, children }: { label: string; children: ReactNode }) => (
  <Row role="radiogroup" aria-label={label} style={styles.chips}>
    {children}
  </Row>
);
