import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState } from '@/components/ui/empty-state';
import { GUTTER, SPACE, makeStyles } from '@/components/ui/tokens';
import { Txt } from '@/components/ui/txt';
import { useCatalogStatus } from '@/hooks/use-catalog';

const useStyles = makeStyles((colors) => ({
  window: { flex: 1, alignItems: 'center', backgroundColor: colors.page },
  column: { flex: 1, width: '100%', justifyContent: 'center' },
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACE.s,
    paddingHorizontal: GUTTER,
    paddingBottom: SPACE.s,
    backgroundColor: colors.notice,
  },
}));

/** What surrounds every screen: room for the keyboard, the offline strip and the request to update. */
export function Frame({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { phase, offline, updateRequired, refreshing, refresh } = useCatalogStatus();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.window}>
      <View role="main" style={styles.column}>
        {offline && (
          <View aria-live="polite" style={[styles.strip, { paddingTop: insets.top + SPACE.s }]}>
            <Txt kind="tag" color="onNotice">
              {t('common.offline')}
            </Txt>
            {phase === 'ready' && (
              <Txt kind="caption" color="onNotice">
                {t('common.offlineHint')}
              </Txt>
            )}
          </View>
        )}
        {updateRequired ? (
          <EmptyState
            icon="arrow-up-circle-outline"
            title={t('common.update')}
            hint={t('common.updateHint')}
            action={{ label: t('common.checkAgain'), busy: refreshing, onPress: () => void refresh() }}
          />
        ) : (
          <SafeAreaInsetsContext value={offline ? { ...insets, top: 0 } : insets}>{children}</SafeAreaInsetsContext>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}
