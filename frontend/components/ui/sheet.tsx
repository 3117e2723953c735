import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useReducedMotion } from '@/hooks/use-reduced-motion';
import { RoundButton } from './buttons';
import { COLUMN_WIDTH } from './layout';
import { Row } from './row';
import { FailureSlot } from './toast';
import { GUTTER, RADIUS, SPACE, makeStyles } from './tokens';
import { Txt } from './txt';

const useStyles = makeStyles((colors) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', backgroundColor: colors.scrim },
  card: {
    flexShrink: 1,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    borderTopLeftRadius: RADIUS.xl,
    borderTopRightRadius: RADIUS.xl,
    backgroundColor: colors.card,
  },
  header: { padding: GUTTER, paddingBottom: SPACE.s },
  title: { flex: 1 },
  close: { backgroundColor: colors.inset },
  content: { gap: SPACE.m, paddingHorizontal: GUTTER, paddingTop: SPACE.xs },
}));

/** A bottom sheet. Render it only while it is open. */
export function Sheet({ title, onClose, children }: { title: string; onClose: () => void; children: ReactNode }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={useReducedMotion() ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { paddingTop: insets.top + SPACE.huge }]}>
        <View style={[styles.card, { zIndex: 1 }]}>
          <Row style={styles.header}>
            <Txt kind="title" role="heading" style={styles.title}>
              {title}
            </Txt>
            <RoundButton icon="close" label={t('common.close')} style={styles.close} onPress={onClose} />
          </Row>
          <FailureSlot />
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACE.xl }]}
          >
            {children}
          </ScrollView>
        </View>
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
      </KeyboardAvoidingView>
    </Modal>
  );
}
