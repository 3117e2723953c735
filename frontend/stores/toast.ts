import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';
import { haptics } from '@/services/device/haptics';

export interface Toast {
  text: string;
  tone?: 'good' | 'bad';
  action?: { label: string; onPress: () => void };
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

export const hideToast = () => useToastStore.setState({ toast: null });

/** Clears the way for a field that is being typed in, or for its error. */
export function hideGoodNews(): void {
  if (useToastStore.getState().toast?.tone !== 'bad') hideToast();
}

/** Reports an outcome above the footer of the current screen, or of the one that the same action opens. */
export function toast(next: Toast): void {
  if (next.tone) haptics[next.tone === 'good' ? 'success' : 'error']();
  AccessibilityInfo.announceForAccessibility(next.text);
  useToastStore.setState({ toast: next });
}
