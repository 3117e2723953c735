import type { KeyboardEvent } from 'react';

const STEPS: Record<string, number> = { ' ': 0, ArrowLeft: -1, ArrowUp: -1, ArrowRight: 1, ArrowDown: 1 };

/** What a browser gives only to its own inputs: Space chooses, and the arrows move through a radio group. */
export const CHOICE_KEYS = {
  onKeyDown(event: KeyboardEvent<HTMLElement>) {
    const { key, currentTarget: choice } = event;
    const step = STEPS[key];
    if (step === undefined || event.altKey || event.metaKey) return;
    const group = choice.closest('[role=radiogroup]');
    const radios = [...(group?.querySelectorAll<HTMLElement>('[role=radio]:not([aria-disabled=true])') ?? [])];
    const next = step === 0 ? choice : radios.at((radios.indexOf(choice) + step) % radios.length);
    if (!next) return;
    event.preventDefault();
    next.focus();
    next.click();
  },
};
