import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { Txt } from '@/components/ui/txt';

const styles = StyleSheet.create({ line: { alignItems: 'flex-start' }, words: { flex: 1 } });

interface IconLineProps {
  text: string;
  icon: IconName;
  /** Makes the words as loud as the icon. */
  strong?: boolean;
}

export const IconLine = ({ text, icon, strong }: IconLineProps) => (
  <Row style={styles.line}>
    <Icon name={icon} size={18} color="good" />
    <Txt kind={strong ? 'label' : 'small'} color={strong ? 'good' : 'ink'} style={styles.words}>
      {text}
    </Txt>
  </Row>
);

export function CompatibleNote() {
  const { t } = useTranslation();
  return <IconLine strong icon="checkmark-circle" text={t('systems.compatible')} />;
}
