import { useIsFocused } from '@react-navigation/native';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useEffect, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, View, type ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStack } from '@/hooks/use-routing';
import { RoundButton } from './buttons';
import { FadeIn } from './fade-in';
import { FormScrollView } from './form-scroll-view';
import { COLUMN_WIDTH, PANE_GAP, useIsWide, WIDE_WIDTH } from './layout';
import { Row } from './row';
import { ToastSlot } from './toast';
import { GUTTER, RADIUS, SPACE, TARGET, makeStyles, usePalette } from './tokens';
import { Txt } from './txt';

const useStyles = makeStyles((colors) => ({
  page: { flex: 1, alignItems: 'center', backgroundColor: colors.page },
  panes: { flex: 1, width: '100%', flexDirection: 'row', gap: PANE_GAP },
  pane: { flex: 1, padding: GUTTER },
  header: { paddingHorizontal: GUTTER, paddingVertical: SPACE.s },
  tabHeader: { paddingTop: SPACE.xl, paddingBottom: SPACE.m },
  fill: { flex: 1 },
  actions: { minWidth: TARGET },
  content: { flexGrow: 1, paddingHorizontal: GUTTER, paddingTop: SPACE.xs, paddingBottom: SPACE.xl, gap: SPACE.m },
  footer: {
    gap: SPACE.s,
    paddingHorizontal: GUTTER,
    paddingTop: SPACE.m,
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
  floatingFooter: { margin: GUTTER, marginTop: SPACE.s, borderTopWidth: 0, borderRadius: RADIUS.l },
}));

export interface PageProps {
  title: string;
  /** Replaces the title bar. */
  header?: ReactNode;
  /** Round buttons at the title's right. */
  actions?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** For a grid: on a wide screen the page is not held to a column. */
  wide?: boolean;
  /** The left one of two panes, which does not scroll. Give it only while `useIsWide()`. */
  leftPane?: ReactNode;
  /** False when the children scroll themselves; they then have no gutters. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  refresh?: { refreshing: boolean; onRefresh: () => void };
  children?: ReactNode;
}

function TitleBar({ title, actions, inTabs }: Pick<PageProps, 'title' | 'actions'> & { inTabs: boolean }) {
  const styles = useStyles();
  const stack = useStack();
  const { t } = useTranslation();
  return (
    <Row style={[styles.header, inTabs && styles.tabHeader]}>
      {!inTabs && <RoundButton icon="chevron-back" label={t('common.back')} onPress={() => stack.goBack()} />}
      <Txt
        role="heading"
        kind={inTabs ? 'display' : 'heading'}
        center={!inTabs}
        maxFontSizeMultiplier={1.4}
        style={styles.fill}
      >
        {title}
      </Txt>
      <Row style={!inTabs && styles.actions}>{actions}</Row>
    </Row>
  );
}

const FocusedToast = () => (useIsFocused() ? <ToastSlot /> : null);

/** A screen: a large left title on a tab, or a back button and a centred title when pushed. */
export function Page(props: PageProps) {
  const { title, header, actions, footer, wide, leftPane, scroll = true, scrollRef, refresh, children } = props;
  const isWide = useIsWide();
  const styles = useStyles();
  const colors = usePalette();
  const stack = useStack();
  const insets = useSafeAreaInsets();
  const inTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const bottom = inTabs ? 0 : insets.bottom;
  useEffect(() => stack.setOptions({ title }), [stack, title]);

  return (
    <View style={[styles.page, { paddingTop: insets.top }]}>
      <View style={[styles.panes, { maxWidth: wide || leftPane ? WIDE_WIDTH : COLUMN_WIDTH }]}>
        {leftPane ? (
          <View style={styles.fill}>
            <View style={styles.pane}>{leftPane}</View>
          </View>
        ) : null}
        <View style={styles.fill}>
          {header === undefined ? <TitleBar title={title} actions={actions} inTabs={inTabs} /> : header}
          <FadeIn style={[styles.fill, !footer && { marginBottom: bottom }]}>
            {scroll ? (
              <FormScrollView
                ref={scrollRef}
                contentContainerStyle={styles.content}
                refreshControl={refresh && <RefreshControl {...refresh} tintColor={colors.inkFaint} />}
              >
                {children}
              </FormScrollView>
            ) : (
              children
            )}
            <FocusedToast />
          </FadeIn>
          {footer ? (
            <View style={[styles.footer, isWide && styles.floatingFooter, { paddingBottom: bottom + SPACE.m }]}>
              {footer}
            </View>
          ) : null}
        </View>
      </View>
    </View>
  );
}
