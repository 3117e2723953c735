import { useWords } from '@/hooks/use-words';
import { Block } from './bare';
import { ROUND, SPACE, themed } from './tokens';

const useSheet = themed((colors) => ({
  stack: { gap: SPACE.m },
  card: { flexDirection: 'row', gap: SPACE.m, padding: SPACE.m, borderRadius: ROUND.l, backgroundColor: colors.card },
  thumbnail: { width: 64, height: 64, borderRadius: ROUND.m, backgroundColor: colors.inset },
  lines: { flex: 1, justifyContent: 'center', gap: SPACE.s },
  line: { height: 14, width: '70%', borderRadius: ROUND.xs, backgroundColor: colors.inset },
  short: { width: '40%' },
}));

export function LoadingRows({ rows = 5 }: { rows?: number }) {
  const sheet = useSheet();
  const { t } = useWords();
  return (
    <Block accessible role="progressbar" aria-label={t('common.loading')} style={sheet.stack}>
      {Array.from({ length: rows }, (_, at) => (
        <Block key={at} style={sheet.card}>
          <Block style={sheet.thumbnail} />
          <Block style={sheet.lines}>
            <Block style={sheet.line} />
            <Block style={[sheet.line, sheet.short]} />
          </Block>
        </Block>
      ))}
    </Block>
  );
}
