import { StyleSheet } from 'react-native';
import { Glyph, type GlyphName } from '@/components/ui/glyph';
import { Row } from '@/components/ui/surfaces';
import { Txt } from '@/components/ui/txt';
import { useWords } from '@/hooks/use-words';

const sheet = StyleSheet.create({ line: { alignItems: 'flex-start' }, words: { flex: 1 } });

interface TickedProps {
  text: string;
  icon?: GlyphName;
  /** Makes the words as loud as the icon. */
  color?: 'good' | 'link';
}

/** One line of praise, after its icon. */
export const Ticked = ({ text, icon = 'checkmark-circle', color }: TickedProps) => (
  <Row style={sheet.line}>
    <Glyph name={icon} size={18} color={color ?? 'good'} />
    <Txt kind={color ? 'label' : 'small'} color={color} style={sheet.words}>
      {text}
    </Txt>
  </Row>
);

export const CompatibleNote = () => <Ticked color="good" text={useWords().t('systems.compatible')} />;
