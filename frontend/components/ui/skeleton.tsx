import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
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
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.stack}>
      {Array.from({ length: rows }, (_, at) => (
        <View key={at} style={styles.card}>
          <View style={styles.thumbnail} />
          <View style={styles.lines}>
            <View style={styles.line} />
            <View style={[styles.line, styles.short]} />
          </View>
        </View>
      ))}
    </View>
  );
}
