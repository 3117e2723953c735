import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';
import { feel } from '@/services/device/haptics';
import { Block } from './bare';
import { ActionButton } from './buttons';
import { Glyph } from './glyph';
import { Note, Row } from './surfaces';
import { GUTTER, ROUND, SchemeContext, SPACE, themed } from './tokens';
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
  if (next.tone) feel[next.tone === 'good' ? 'success' : 'error']();
  AccessibilityInfo.announceForAccessibility(next.text);
  useShown.setState({ toast: next });
}

const useSheet = themed((colors) => ({
  slot: { position: 'absolute', left: GUTTER, right: GUTTER, bottom: SPACE.m, pointerEvents: 'box-none' },
  bar: { minHeight: 52, paddingHorizontal: SPACE.l, borderRadius: ROUND.m, backgroundColor: colors.inset },
  text: { flex: 1, paddingVertical: SPACE.m },
  failure: { paddingHorizontal: GUTTER, paddingBottom: SPACE.s },
}));

function ToastBar({ shown }: { shown: Toast }) {
  const sheet = useSheet();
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
    <Row style={sheet.bar}>
      {tone && <Glyph name={tone === 'good' ? 'checkmark-circle' : 'alert-circle'} size={20} color={tone} />}
      <Txt kind="small" style={sheet.text}>
        {text}
      </Txt>
      {action && <ActionButton look="plain" label={action.label} onPress={act} />}
    </Row>
  );
}

/** For a sheet, which covers the page's toasts: a failure reported since it opened. */
export function FailureSlot() {
  const sheet = useSheet();
  const shown = useShown((state) => state.toast);
  const [earlier] = useState(shown);
  if (shown === earlier || shown?.tone !== 'bad') return null;
  return (
    <Block style={sheet.failure}>
      <Note tone="bad" icon="alert-circle" text={shown.text} />
    </Block>
  );
}

/** Where toasts appear. `Page` has one; a screen without `Page` adds its own. */
export function ToastSlot() {
  const shown = useShown((state) => state.toast);
  return (
    <Block role="status" style={useSheet().slot}>
      <SchemeContext value="dark">{shown && <ToastBar shown={shown} />}</SchemeContext>
    </Block>
  );
}
