import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState } from '@/components/ui/empty-state';
import { TapShield } from '@/components/ui/tap-shield';
import { GUTTER, SPACE, makeStyles } from '@/components/ui/tokens';
import { Txt } from '@/components/ui/txt';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useCatalogStatus } from '@/hooks/use-catalog';

const useStyles = makeStyles((colors) => ({
  window: { flex: 1, alignItems: 'center', backgroundColor: colors.page },
  column: { flex: 1, width: '100%', justifyContent: 'center' },
  strip: {
    zIndex: 1,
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
  useAnnouncement(offline ? t('common.offline') : undefined);
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.window}>
      <View role="main" style={styles.column}>
        {offline && (
          // The room that a screen leaves for the status bar slides under the strip, so the insets stay true for all.
          <View
            aria-live="polite"
            style={[styles.strip, { paddingTop: insets.top + SPACE.s, marginBottom: -insets.top }]}
          >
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
          children
        )}
      </View>
      <TapShield />
    </KeyboardAvoidingView>
  );
}
