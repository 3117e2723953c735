import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCalmMotion } from '@/hooks/use-calm-motion';
import { useWords } from '@/hooks/use-words';
import { RoundButton } from './buttons';
import { Row } from './surfaces';
import { FailureSlot } from './toast';
import { COLUMN_WIDTH, GUTTER, ROUND, SPACE, themed } from './tokens';
import { Txt } from './txt';

const useSheet = themed((colors) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', backgroundColor: colors.scrim },
  card: {
    flexShrink: 1,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    borderTopLeftRadius: ROUND.xl,
    borderTopRightRadius: ROUND.xl,
    backgroundColor: colors.card,
  },
  header: { padding: GUTTER, paddingBottom: SPACE.s },
  title: { flex: 1 },
  close: { backgroundColor: colors.inset },
  content: { gap: SPACE.m, paddingHorizontal: GUTTER, paddingTop: SPACE.xs },
}));

/** A bottom sheet. Render it only while it is open. */
export function Sheet({ title, onClose, children }: { title: string; onClose: () => void; children: ReactNode }) {
  const sheet = useSheet();
  const { t } = useWords();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={useCalmMotion() ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[sheet.scrim, { paddingTop: insets.top + SPACE.huge }]}>
        <View style={[sheet.card, { zIndex: 1 }]}>
          <Row style={sheet.header}>
            <Txt kind="title" role="heading" style={sheet.title}>
              {title}
            </Txt>
            <RoundButton icon="close" label={t('common.close')} style={sheet.close} onPress={onClose} />
          </Row>
          <FailureSlot />
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[sheet.content, { paddingBottom: insets.bottom + SPACE.xl }]}
          >
            {children}
          </ScrollView>
        </View>
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
      </KeyboardAvoidingView>
    </Modal>
  );
}
