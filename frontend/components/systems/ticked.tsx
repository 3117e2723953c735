import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { Txt } from '@/components/ui/txt';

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

export const CompatibleNote = () => <Ticked color="good" text={useTranslation().t('systems.compatible')} />;
