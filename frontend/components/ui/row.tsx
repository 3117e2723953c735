import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACE } from './tokens';

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s } });

export const Row = ({ style, ...view }: ViewProps) => <View {...view} style={[styles.row, style]} />;
