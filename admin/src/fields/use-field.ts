import type { KeyboardEvent } from 'react';
import { get, useController, useFormState } from 'react-hook-form';
import { useFaultText } from '../words/faults';

export interface FieldProps {
  name: string;
  label: string;
  hint?: string;
}

/** A list's faults sit on its items, and the one control that edits the list shows the first. */
function firstCode(error: unknown): string | undefined {
  if (typeof error !== 'object' || error === null) return undefined;
  if ('message' in error && typeof error.message === 'string') return error.message;
  return Object.values(error).map(firstCode).find(Boolean);
}

/** A field that does not apply is hidden, but not while its fault keeps the form from being saved. */
export const useHasFault = (name: string) => Boolean(get(useFormState({ name }).errors, name));

export function useField<Value>(name: string) {
  const faultText = useFaultText();
  const { field, fieldState } = useController({ name });
  const code = firstCode(fieldState.error);
  return {
    value: field.value as Value,
    set: field.onChange as (value: Value) => void,
    /** Lets the form move the focus to the first fault. */
    control: { onBlur: field.onBlur, inputRef: field.ref, 'data-field': name },
    code: code?.split(':')[0],
    fault: code && faultText(code),
  };
}

/** Where Enter was pressed: in one of a form's own fields, or in another input, such as a search box. */
export function enterPressedIn({ key, target }: KeyboardEvent): 'field' | 'other' | null {
  if (key !== 'Enter' || !(target instanceof HTMLInputElement)) return null;
  return target.closest('[data-field]') ? 'field' : 'other';
}
