import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

const useSetting = create<boolean>((set) => {
  void AccessibilityInfo.isReduceMotionEnabled().then((reduced) => set(reduced, true));
  AccessibilityInfo.addEventListener('reduceMotionChanged', (reduced) => set(reduced, true));
  return false;
});

/** True when the system asks for reduced motion. */
export const useReducedMotion = () => useSetting();
