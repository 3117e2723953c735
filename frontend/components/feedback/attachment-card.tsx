import { formatMm, type DoorSystem, type Measurements } from '@doors/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DoorLine } from '@/components/systems/door-line';
import { RoundButton } from '@/components/ui/buttons';
import { Card, Divider } from '@/components/ui/card';
import { Fact } from '@/components/ui/fact';
import { IconTile } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { SPACE, makeStyles } from '@/components/ui/tokens';
import { Txt } from '@/components/ui/txt';
import { useLocale } from '@/hooks/use-locale';
import { MEASURES } from '@/hooks/use-opening';
import type { NamedDoor } from '@/hooks/use-shown-door';

const useStyles = makeStyles((colors) => ({
  head: { gap: SPACE.m },
  words: { flex: 1 },
  remove: { backgroundColor: colors.inset },
}));

/** What "Request a project" brings along. */
export interface Project {
  system: DoorSystem;
  measurements: Measurements;
  door: NamedDoor | null;
}

export function AttachmentCard({ project, onRemove }: { project: Project; onRemove: () => void }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { terms, language } = useLocale();
  const { system, measurements, door } = project;
  return (
    <Card role="group" aria-label={t('feedback.attached')}>
      <Row style={styles.head}>
        <IconTile name="attach" tint="blue" size={44} />
        <View style={styles.words}>
          <Txt kind="caption" color="inkFaint">
            {t('feedback.attached')}
          </Txt>
          <Txt kind="strong">{system.name}</Txt>
        </View>
        <RoundButton icon="close" label={t('feedback.detach')} style={styles.remove} onPress={onRemove} />
      </Row>
      {MEASURES.map((measure) => {
        const value = measurements[measure];
        return (
          value !== null && <Fact key={measure} label={terms.measurement[measure]} value={formatMm(value, language)} />
        );
      })}
      {door && <Divider />}
      {door && <DoorLine door={door} />}
    </Card>
  );
}
