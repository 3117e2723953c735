import { SPACE, makeStyles } from './tokens';

/** What the cards of the basket, the designs and the orders have in common. */
export const useCardStyles = makeStyles((colors) => ({
  card: { flexGrow: 1, justifyContent: 'space-between', padding: SPACE.m },
  controls: { flexWrap: 'wrap' },
  grow: { flexGrow: 1 },
  inline: { alignSelf: 'flex-start', marginVertical: -SPACE.s },
  tool: { backgroundColor: colors.inset },
  amount: { flexGrow: 1, textAlign: 'right' },
}));
