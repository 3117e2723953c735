import { millimetres, readMillimetres, type Measure, type Measurements } from '@doors/domain';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { setPreference, usePreference } from '@/stores/preferences';
import { useLocale } from './use-locale';
import { useRefusalToast } from './use-refusal-toast';

/** A smaller figure is probably unfinished, or in centimetres. */
const PLAUSIBLE_MM: Record<Measure, number> = { widthMm: 400, heightMm: 1500, wallThicknessMm: 50, freeWallMm: 200 };

const TYPING_PAUSE_MS = 1200;

export const MEASURES = Object.keys(PLAUSIBLE_MM) as Measure[];

const measured = (text: string) => millimetres.safeParse(readMillimetres(text)).data ?? null;

/** The remembered wall opening, and the props of a `LengthField` for each of its measures. */
export function useOpening() {
  const { terms, fault } = useLocale();
  const stored = usePreference('opening');
  const wentThrough = useRefusalToast();
  const [typed, setTyped] = useState<Partial<Record<Measure, string>>>({});
  const [editing, setEditing] = useState<Measure | null>(null);
  // Another screen may change the opening while this one waits beneath it.
  useFocusEffect(useCallback(() => () => setTyped({}), []));
  useEffect(() => {
    const pause = setTimeout(() => setEditing(null), TYPING_PAUSE_MS);
    return () => clearTimeout(pause);
  }, [typed]);

  const textOf = (measure: Measure) => typed[measure] ?? String(stored[measure] ?? '');
  const entered = Object.fromEntries(MEASURES.map((measure) => [measure, measured(textOf(measure))])) as Measurements;
  // The 8 and the 89 on the way to 890 get no verdict.
  const unfinished = editing !== null && (entered[editing] ?? 0) < PLAUSIBLE_MM[editing];

  const fieldOf = (measure: Measure) => ({
    label: terms.measurement[measure],
    value: textOf(measure),
    smallestMm: PLAUSIBLE_MM[measure],
    error: entered[measure] === null && readMillimetres(textOf(measure)) !== null ? fault('too_big') : undefined,
    onChangeText: (text: string) => {
      setEditing(measure);
      setTyped({ ...typed, [measure]: text });
      void setPreference('opening', { ...entered, [measure]: measured(text) }).then(wentThrough);
    },
  });
  return { opening: unfinished ? { ...entered, [editing]: null } : entered, fieldOf };
}

export type OpeningForm = ReturnType<typeof useOpening>;
