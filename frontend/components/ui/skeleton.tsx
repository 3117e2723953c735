import { useWords } from '@/hooks/use-words';
import { Block } from './bare';
import { RADIUS, SPACE, makeStyles } from './tokens';

const useStyles = makeStyles((colors) => ({
  stack: { gap: SPACE.m },
  card: { flexDirection: 'row', gap: SPACE.m, padding: SPACE.m, borderRadius: RADIUS.l, backgroundColor: colors.card },
  thumbnail: { width: 64, height: 64, borderRadius: RADIUS.m, backgroundColor: colors.inset },
  lines: { flex: 1, justifyContent: 'center', gap: SPACE.s },
  line: { height: 14, width: '70%', borderRadius: RADIUS.xs, backgroundColor: colors.inset },
  short: { width: '40%' },
}));

export function LoadingRows({ rows = 5 }: { rows?: number }) {
  const styles = useStyles();
  const { t } = useWords();
  return (
    <Block accessible role="progressbar" aria-label={t('common.loading')} style={styles.stack}>
      {Array.from({ length: rows }, (_, at) => (
        <Block key={at} style={styles.card}>
          <Block style={styles.thumbnail} />
          <Block style={styles.lines}>
            <Block style={styles.line} />
            <Block style={[styles.line, styles.short]} />
          </Block>
        </Block>
      ))}
    </Block>
  );
}
