import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '@/components/ui/icon';
import { Row } from '@/components/ui/surfaces';
import { Txt } from '@/components/ui/txt';
import { useWords } from '@/hooks/use-words';

const styles = StyleSheet.create({ line: { alignItems: 'flex-start' }, words: { flex: 1 } });

interface TickedProps {
  text: string;
  icon?: IconName;
  /** Makes the words as loud as the icon. */
  color?: 'good' | 'link';
}

/** One line of praise, after its icon. */
export const Ticked = ({ text, icon = 'checkmark-circle', color }: TickedProps) => (
  <Row style={styles.line}>
    <Icon name={icon} size={18} color={color ?? 'good'} />
    <Txt kind={color ? 'label' : 'small'} color={color} style={styles.words}>
      {text}
    </Txt>
  </Row>
);

export const CompatibleNote = () => <Ticked color="good" text={useWords().t('systems.compatible')} />;
