import type * as Phone from './dialog-focus';

/** react-native-web returns the focus only from a modal that faded in. */
export const rememberFocus: typeof Phone.rememberFocus = () => {
  const opener = document.activeElement as HTMLElement | null;
  const restore = () => document.activeElement === document.body && opener?.focus({ preventScroll: true });
  return () => void requestAnimationFrame(restore);
};

export const enterDialog: typeof Phone.enterDialog = (entry, name) => {
  const dialog = (entry as unknown as Element | null)?.closest('[aria-modal]');
  if (!dialog || dialog.ariaLabel === name) return;
  dialog.ariaLabel = name;
  requestAnimationFrame(() => dialog.querySelector<HTMLElement>('[aria-checked=true]')?.focus());
};
