import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { SPACE } from '@/components/ui/tokens';
import { TONE_INKS } from '@/components/ui/tones';
import { Txt } from '@/components/ui/txt';
import { useAnnouncement } from '@/hooks/use-announcement';

const ICONS = { good: 'checkmark-circle', notice: 'warning', bad: 'alert-circle' } as const;

const styles = StyleSheet.create({ remark: { alignItems: 'flex-start', gap: SPACE.xs }, text: { flex: 1 } });

/** A verdict on the fields or the row above it. */
export function Remark({ tone, text }: { tone: keyof typeof ICONS; text: string }) {
  useAnnouncement(text);
  return (
    <Row role={tone === 'bad' ? 'alert' : undefined} style={styles.remark}>
      <Icon name={ICONS[tone]} size={18} color={TONE_INKS[tone]} />
      <Txt kind={tone === 'good' ? 'label' : 'small'} color={TONE_INKS[tone]} aria-live="polite" style={styles.text}>
        {text}
      </Txt>
    </Row>
  );
}
