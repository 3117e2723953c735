import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '@/hooks/use-announcement';
import { Icon, type IconName } from './icon';
import { Row } from './row';
import { RADIUS, SPACE } from './tokens';
import { TONE_INKS, useToneStyles, type Tone } from './tones';
import { Txt } from './txt';

const styles = StyleSheet.create({
  note: { alignItems: 'flex-start', padding: SPACE.m, borderRadius: RADIUS.m },
  body: { flex: 1, gap: 2, alignItems: 'flex-start' },
});

interface NoteProps {
  text: string;
  tone?: Tone;
  icon?: IconName;
  children?: ReactNode;
}

/** A tinted message, with any action as its child. */
export function Note({ text, tone = 'notice', icon = 'information-circle', children }: NoteProps) {
  const tones = useToneStyles();
  useAnnouncement(tone === 'bad' || tone === 'notice' ? text : undefined);
  return (
    <Row role={tone === 'bad' ? 'alert' : undefined} style={[styles.note, tones[tone]]}>
      <Icon name={icon} size={19} color={TONE_INKS[tone]} />
      <View style={styles.body}>
        <Txt kind="small" color={TONE_INKS[tone]} aria-live="polite">
          {text}
        </Txt>
        {children}
      </View>
    </Row>
  );
}
