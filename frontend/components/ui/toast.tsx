import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { hideToast, useToastStore, type Toast } from '@/stores/toast';
import { ActionButton } from './buttons';
import { Icon } from './icon';
import { Note } from './note';
import { Row } from './row';
import { GUTTER, RADIUS, SchemeContext, SPACE, makeStyles } from './tokens';
import { Txt } from './txt';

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
    // A toast that comes with a change of screen moves there. Once it has been seen, it ends with its screen.
    let seen = false;
    const seenTimer = setTimeout(() => (seen = true), 50);
    return () => {
      clearTimeout(timer);
      clearTimeout(seenTimer);
      if (seen && useToastStore.getState().toast === shown) hideToast();
    };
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
  const shown = useToastStore((state) => state.toast);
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
  const shown = useToastStore((state) => state.toast);
  return (
    <View role="status" style={useStyles().slot}>
      <SchemeContext value="dark">{shown && <ToastBar shown={shown} />}</SchemeContext>
    </View>
  );
}
