import { isExample, type AppraisedSystem } from '@doors/domain';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Picture } from '@/components/ui/picture';
import { Press } from '@/components/ui/press';
import { RADIUS, SPACE } from '@/components/ui/tokens';
import { Txt } from '@/components/ui/txt';
import { useStack } from '@/hooks/use-routing';
import { ClaimBadges } from './claim-badges';
import { PriceFrom } from './price-from';
import { SystemName } from './system-name';
import { useFigures } from './use-figures';
import { VerdictLine } from './verdict-line';

/** With large text the words drop below the picture. */
const NARROWEST_WORDS = 140;

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: SPACE.m },
  opener: { flexGrow: 1, flexDirection: 'row', flexWrap: 'wrap', alignContent: 'stretch', gap: SPACE.m },
  picture: { width: '30%', minHeight: 124, borderRadius: RADIUS.m },
  words: { flexGrow: 1, flexShrink: 1, gap: SPACE.xs },
});

export function SystemCard({ system, appraisal }: AppraisedSystem) {
  const { saved } = useFigures();
  const stack = useStack();
  const { fontScale } = useWindowDimensions();
  const percent = appraisal && appraisal.verdict !== 'misfit' ? appraisal.saving.roomPercent : 0;
  return (
    <Card role="group" aria-label={system.name} style={styles.card}>
      <Press style={styles.opener} onPress={() => stack.navigate('SystemDetail', { systemId: system.id })}>
        {system.images[0] && <Picture url={system.images[0]} style={styles.picture} />}
        <View style={[styles.words, { flexBasis: NARROWEST_WORDS * fontScale }]}>
          <SystemName kind="heading" system={system} />
          {percent > 0 && (
            <Txt kind="tag" color="link">
              {saved(percent)}
            </Txt>
          )}
          {appraisal && !isExample(appraisal) && <VerdictLine appraisal={appraisal} />}
          <Txt kind="caption" color="inkSecond" numberOfLines={system.summary ? undefined : 3}>
            {system.summary || system.description.split('\n', 1)[0]}
          </Txt>
          <PriceFrom system={system} />
        </View>
      </Press>
      <ClaimBadges system={system} />
    </Card>
  );
}
