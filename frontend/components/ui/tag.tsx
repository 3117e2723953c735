import { StyleSheet } from 'react-native';
import { Icon, type IconName } from './icon';
import { Row } from './row';
import { RADIUS, SPACE } from './tokens';
import { TONE_INKS, useToneStyles, type Tone } from './tones';
import { Txt } from './txt';

const styles = StyleSheet.create({
  tag: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: SPACE.xs,
    paddingHorizontal: 10,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.m,
  },
  label: { flexShrink: 1 },
});

export const Tag = ({ label, tone = 'accent', icon }: { label: string; tone?: Tone; icon?: IconName }) => (
  <Row style={[styles.tag, useToneStyles()[tone]]}>
    {icon && <Icon name={icon} size={14} color={TONE_INKS[tone]} />}
    <Txt kind="tag" color={TONE_INKS[tone]} style={styles.label}>
      {label}
    </Txt>
  </Row>
);
