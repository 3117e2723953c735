import type { View } from 'react-native';

// A phone moves the focus into a modal and back by itself.

/** Call it as a dialog opens, and what it gives once that has closed. */
export const rememberFocus = (): (() => void) => () => undefined;

/** Names the dialog around `entry`, and puts the focus on its chosen radio. */
export const enterDialog: (entry: View | null, name: string) => void = () => undefined;
