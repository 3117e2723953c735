import { useEffect, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { create } from 'zustand';
import { haptics } from '@/services/device/haptics';
import { ActionButton } from './buttons';
import { Icon } from './icon';
import { Note } from './note';
import { Row } from './row';
import { GUTTER, RADIUS, SchemeContext, SPACE, makeStyles } from './tokens';
import { Txt } from './txt';

interface Toast {
  text: string;
  tone?: 'good' | 'bad';
  action?: { label: string; onPress: () => void };
}

const useShown = create<{ toast: Toast | null }>(() => ({ toast: null }));

export const hideToast = () => useShown.setState({ toast: null });

/** Reports an outcome above the current page's footer. It stays through a change of screen. */
export function toast(next: Toast): void {
  if (next.tone) haptics[next.tone === 'good' ? 'success' : 'error']();
  AccessibilityInfo.announceForAccessibility(next.text);
  useShown.setState({ toast: next });
}

const useStyles = makeStyles((colors) => ({
  slot: { position: 'absolute', left: GUTTER, right: GUTTER, bottom: SPACE.m, pointerEvents: 'box-none' },
  bar: { minHeight: 52, paddingHorizontal: SPACE.l, borderRadius: RADIUS.m, backgroundColor: colors.inset },
  text: { flex: 1, paddingVertical: SPACE.m },
  failure: { paddingHorizontal: GUTTER, paddingBottom: SPACE.s },
}));

function ToastBar({ shown }: { shown: Toast }) {
  const styles = useStyles();
  const { text, tone, action } = shown;
  useEffect(() => {
    const timer = setTimeout(hideToast, shown.action || shown.tone === 'bad' ? 7000 : 4000);
    return () => clearTimeout(timer);
  }, [shown]);
  const act = () => {
    hideToast();
    action?.onPress();
  };
  return (
    <Row style={styles.bar}>
      {tone && <Icon name={tone === 'good' ? 'checkmark-circle' : 'alert-circle'} size={20} color={tone} />}
      <Txt kind="small" style={styles.text}>
        {text}
      </Txt>
      {action && <ActionButton look="plain" label={action.label} onPress={act} />}
    </Row>
  );
}

/** For a sheet, which covers the page's toasts: a failure reported since it opened. */
export function FailureSlot() {
  const styles = useStyles();
  const shown = useShown((state) => state.toast);
  const [earlier] = useState(shown);
  if (shown === earlier || shown?.tone !== 'bad') return null;
  return (
    <View style={styles.failure}>
      <Note tone="bad" icon="alert-circle" text={shown.text} />
    </View>
  );
}

/** Where toasts appear. `Page` has one; a screen without `Page` adds its own. */
export function ToastSlot() {
  const shown = useShown((state) => state.toast);
  return (
    <View role="status" style={useStyles().slot}>
      <SchemeContext value="dark">{shown && <ToastBar shown={shown} />}</SchemeContext>
    </View>
  );
}
