import { formatMm, type DoorSystem, type Measurements } from '@doors/domain';
import { View } from 'react-native';
import { DoorLine } from '@/components/systems/door-line';
import { RoundButton } from '@/components/ui/buttons';
import { GlyphTile } from '@/components/ui/glyph';
import { Fact, Panel, Row, Rule } from '@/components/ui/surfaces';
import { SPACE, themed } from '@/components/ui/tokens';
import { Txt } from '@/components/ui/txt';
import { MEASURES } from '@/hooks/use-opening';
import type { NamedDoor } from '@/hooks/use-shown-door';
import { useWords } from '@/hooks/use-words';

const useSheet = themed((colors) => ({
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
  const sheet = useSheet();
  const { t, terms, language } = useWords();
  const { system, measurements, door } = project;
  return (
    <Panel role="group" aria-label={t('feedback.attached')}>
      <Row style={sheet.head}>
        <GlyphTile name="attach" tint="blue" size={44} />
        <View style={sheet.words}>
          <Txt kind="caption" color="inkFaint">
            {t('feedback.attached')}
          </Txt>
          <Txt kind="strong">{system.name}</Txt>
        </View>
        <RoundButton icon="close" label={t('feedback.detach')} style={sheet.remove} onPress={onRemove} />
      </Row>
      {MEASURES.map((measure) => {
        const value = measurements[measure];
        return (
          value !== null && <Fact key={measure} label={terms.measurement[measure]} value={formatMm(value, language)} />
        );
      })}
      {door && <Rule />}
      {door && <DoorLine door={door} />}
    </Panel>
  );
}
