import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon } from '@/components/ui/icon';
import { RADIUS, SPACE, makeStyles } from '@/components/ui/tokens';
import { Txt } from '@/components/ui/txt';

const useStyles = makeStyles((colors) => ({
  frame: { flexGrow: 1, borderRadius: RADIUS.l },
  behind: {
    minWidth: 96,
    marginLeft: SPACE.s,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    borderRadius: RADIUS.l,
    backgroundColor: colors.bad,
  },
}));

/** A browser follows the end of a mouse drag with a click. */
const CLICK_AFTER_DRAG_MS = 100;

interface SwipeProps {
  onAsk: () => void;
  onSwiping: (swiping: boolean) => void;
  children: ReactNode;
}

/** A swipe to the left calls `onAsk`, and the card springs back while the question is open. */
export function SwipeToDelete({ onAsk, onSwiping, children }: SwipeProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const swipeable = useRef<SwipeableMethods>(null);
  return (
    <GestureHandlerRootView style={styles.frame}>
      <Swipeable
        ref={swipeable}
        containerStyle={styles.frame}
        childrenContainerStyle={styles.frame}
        rightThreshold={64}
        overshootFriction={6}
        onSwipeableOpenStartDrag={() => onSwiping(true)}
        onSwipeableWillClose={() => setTimeout(() => onSwiping(false), CLICK_AFTER_DRAG_MS)}
        onSwipeableWillOpen={() => {
          swipeable.current?.close();
          onAsk();
        }}
        renderRightActions={() => (
          <View aria-hidden style={styles.behind}>
            <Icon name="trash-outline" color="card" />
            <Txt kind="label" color="card">
              {t('saved.delete')}
            </Txt>
          </View>
        )}
      >
        {children}
      </Swipeable>
    </GestureHandlerRootView>
  );
}
