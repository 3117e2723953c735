import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useReducedMotion } from '@/hooks/use-reduced-motion';
import { rememberFocus } from '@/services/device/dialog-focus';
import { RoundButton } from './buttons';
import { FormScrollView } from './form-scroll-view';
import { useIsWide } from './layout';
import { Row } from './row';
import { shieldLastTap, TapShield } from './tap-shield';
import { FailureSlot } from './toast';
import { GUTTER, RADIUS, SPACE, makeStyles } from './tokens';
import { Txt } from './txt';

const DIALOG_WIDTH = 560;

const useStyles = makeStyles((colors) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', backgroundColor: colors.scrim },
  card: {
    flexShrink: 1,
    width: '100%',
    zIndex: 1,
    borderTopLeftRadius: RADIUS.xl,
    borderTopRightRadius: RADIUS.xl,
    backgroundColor: colors.card,
  },
  centred: { justifyContent: 'center' },
  dialog: {
    maxWidth: DIALOG_WIDTH,
    marginBottom: SPACE.huge,
    borderRadius: RADIUS.xl,
    overflow: 'hidden',
    boxShadow: `0 0 0 1px ${colors.line}`,
  },
  header: { padding: GUTTER, paddingBottom: SPACE.s },
  title: { flex: 1 },
  close: { backgroundColor: colors.inset },
  content: { gap: SPACE.m, paddingHorizontal: GUTTER, paddingTop: SPACE.xs },
}));

/** The width between a sheet's gutters. */
export function useSheetWidth(): number {
  const { width } = useWindowDimensions();
  return (useIsWide() ? DIALOG_WIDTH : width) - 2 * GUTTER;
}

/** A bottom sheet, or a dialog on a wide screen. Render it only while it is open. */
export function Sheet({ title, onClose, children }: { title: string; onClose: () => void; children: ReactNode }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  // Whatever closed it, a second tap must not reach the page beneath.
  useEffect(() => shieldLastTap, []);
  const [restoreFocus] = useState(rememberFocus);
  useEffect(() => restoreFocus, [restoreFocus]);
  // A browser's Back or a link can change the screen beneath it.
  const screen = useContext(NavigationContext);
  useEffect(() => screen?.addListener('blur', () => onClose()), [screen, onClose]);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={useReducedMotion() ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, isWide && styles.centred, { paddingTop: insets.top + SPACE.huge }]}
      >
        <View style={[styles.card, isWide && styles.dialog]}>
          <Row style={styles.header}>
            <Txt kind="title" role="heading" maxFontSizeMultiplier={1.4} style={styles.title}>
              {title}
            </Txt>
            <RoundButton icon="close" label={t('common.close')} style={styles.close} onPress={onClose} />
          </Row>
          <FailureSlot />
          <FormScrollView contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACE.xl }]}>
            {children}
          </FormScrollView>
        </View>
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
      </KeyboardAvoidingView>
      <TapShield />
    </Modal>
  );
}
