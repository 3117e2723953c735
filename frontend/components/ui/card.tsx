import { View, type ViewProps } from 'react-native';
import { makeStyles, RADIUS, SPACE } from './tokens';

const useStyles = makeStyles((colors) => ({
  card: { backgroundColor: colors.card, borderRadius: RADIUS.l, padding: SPACE.l, gap: SPACE.m },
  divider: { height: 1, backgroundColor: colors.line },
}));

export const Card = ({ style, ...view }: ViewProps) => <View {...view} style={[useStyles().card, style]} />;

export const Divider = () => <View style={useStyles().divider} />;
