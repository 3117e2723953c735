import { floorSaving, hardwareOf, linkageOf, type DoorSystem } from '@doors/domain';
import { useWindowDimensions, View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Picture } from '@/components/ui/picture';
import { Press } from '@/components/ui/press';
import { Row } from '@/components/ui/row';
import { useContentWidth } from '@/components/ui/layout';
import { RADIUS, SPACE, makeStyles } from '@/components/ui/tokens';
import { Txt } from '@/components/ui/txt';
import { useStack } from '@/hooks/use-routing';
import { ClaimBadges } from './claim-badges';
import { CompatibleNote } from './ticked';
import { useFigures } from './use-figures';

/** With large text the words drop below the picture. */
const NARROWEST_WORDS = 140;

const useStyles = makeStyles(() => ({
  card: { padding: SPACE.m, paddingBottom: SPACE.l },
  opener: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.m },
  picture: { borderRadius: RADIUS.m },
  words: { flexGrow: 1, flexShrink: 1, gap: SPACE.xs, paddingVertical: SPACE.xs },
  name: { flex: 1 },
}));

export function SystemCard({ system }: { system: DoorSystem }) {
  const styles = useStyles();
  const { saved } = useFigures();
  const stack = useStack();
  const width = Math.min(132, Math.round(useContentWidth() / 3));
  const { fontScale } = useWindowDimensions();
  const hardware = hardwareOf(system);
  const percent = hardware ? floorSaving(linkageOf(hardware)).roomPercent : 0;
  return (
    <Card role="group" aria-label={system.name} style={styles.card}>
      <Press style={styles.opener} onPress={() => stack.navigate('SystemDetail', { systemId: system.id })}>
        {system.images[0] && (
          <Picture url={system.images[0]} style={[styles.picture, { width, height: width * 1.25 }]} />
        )}
        <View style={[styles.words, { flexBasis: NARROWEST_WORDS * fontScale }]}>
          <Row>
            <Txt kind="title" style={styles.name}>
              {system.name}
            </Txt>
            <Icon name="chevron-forward" size={18} color="inkFaint" />
          </Row>
          {percent > 0 && (
            <Txt kind="label" color="link">
              {saved(percent)}
            </Txt>
          )}
          <Txt kind="small" color="inkSecond" numberOfLines={system.summary ? undefined : 4}>
            {system.summary || system.description.split('\n', 1)[0]}
          </Txt>
        </View>
      </Press>
      <ClaimBadges system={system} />
      <CompatibleNote />
    </Card>
  );
}
