import { createContext, useImperativeHandle, useRef, type Ref } from 'react';
import { ScrollView, type ScrollViewProps, type View } from 'react-native';
import { SPACE } from './tokens';

/** Keeps a view in sight until the function that it gives is called. */
export const KeepInViewContext = createContext<((view: View) => () => void) | null>(null);

/** A ScrollView that keeps the field in use in sight, with its label and error, also when the keyboard opens. */
export function FormScrollView({ ref, onScroll, onLayout, ...props }: ScrollViewProps & { ref?: Ref<ScrollView> }) {
  const scroll = useRef<ScrollView>(null);
  const offset = useRef(0);
  const kept = useRef<View>(null);
  useImperativeHandle(ref, () => scroll.current as ScrollView, []);

  const reveal = () =>
    kept.current?.measureInWindow((_x, top, _width, height) =>
      scroll.current?.getNativeScrollRef()?.measureInWindow((_x, frameTop, _width, frameHeight) => {
        const roomAbove = top - SPACE.s - frameTop;
        const hiddenBelow = top + height + SPACE.s - (frameTop + frameHeight);
        // Where a field is taller than the frame, its end wins: the caret and the error are there.
        const shift = Math.max(hiddenBelow, Math.min(roomAbove, 0));
        if (shift !== 0) scroll.current?.scrollTo({ y: Math.max(0, offset.current + shift), animated: false });
      }),
    );

  const keepInView = (view: View) => {
    kept.current = view;
    const frame = requestAnimationFrame(reveal);
    return () => {
      cancelAnimationFrame(frame);
      if (kept.current === view) kept.current = null;
    };
  };

  return (
    <KeepInViewContext value={keepInView}>
      <ScrollView
        ref={scroll}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={1}
        {...props}
        onScroll={(event) => {
          offset.current = event.nativeEvent.contentOffset.y;
          onScroll?.(event);
        }}
        onLayout={(event) => {
          reveal();
          onLayout?.(event);
        }}
      />
    </KeepInViewContext>
  );
}
