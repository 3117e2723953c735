import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Has a phone's screen reader say `text` when it appears and whenever it changes, or with `changesOnly` just the
 * latter. Keep `aria-live` on the text too: only browsers follow it, and only phones follow this.
 */
export function useAnnouncement(text: string | undefined, { changesOnly = false } = {}): void {
  const screen = useContext(NavigationContext);
  const said = useRef(changesOnly ? text : undefined);
  useEffect(() => {
    const isNews = text !== said.current && screen?.isFocused() !== false;
    said.current = text;
    if (text && isNews) AccessibilityInfo.announceForAccessibility(text);
  }, [text, screen]);
}
