import type { KeyboardEvent } from 'react';

const STEPS: Record<string, number> = { ' ': 0, ArrowLeft: -1, ArrowUp: -1, ArrowRight: 1, ArrowDown: 1 };

/** What a browser gives only to its own inputs: a radio group is one stop for Tab, arrows move, and Space chooses. */
export const CHOICE_KEYS = {
  onKeyDown(event: KeyboardEvent<HTMLElement>) {
    const { key, currentTarget: choice } = event;
    const group = choice.closest('[role=radiogroup]');
    const radios = [...(group?.querySelectorAll<HTMLElement>('[role=radio]:not([aria-disabled=true])') ?? [])];
    // The browser then goes on from the group's end.
    if (key === 'Tab') return radios.at(event.shiftKey ? 0 : -1)?.focus({ preventScroll: true });

    const step = STEPS[key];
    if (step === undefined || event.altKey || event.metaKey) return;
    const next = step === 0 ? choice : radios.at((radios.indexOf(choice) + step) % radios.length);
    if (!next) return;
    event.preventDefault();
    next.focus();
    // A choice closes its dialog, so there the arrows only move.
    if (step === 0 || !choice.closest('[aria-modal]')) next.click();
  },
  onKeyUp({ key, currentTarget: choice }: KeyboardEvent<HTMLElement>) {
    if (key === 'Tab') choice.closest('[role=radiogroup]')?.querySelector<HTMLElement>('[aria-checked=true]')?.focus();
  },
};
