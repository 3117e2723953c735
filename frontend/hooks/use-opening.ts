import {
  doubtfulMeasures,
  MEASURES,
  millimetres,
  readAsCentimetres,
  readMillimetres,
  SMALLEST_MEASURE_MM,
  trustedMeasurements,
  type Measure,
  type Measurements,
} from '@doors/domain';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { setPreference, usePreference } from '@/stores/preferences';
import { useLocale } from './use-locale';
import { useRefusalToast } from './use-refusal-toast';

const TYPING_PAUSE_MS = 1200;

const measured = (text: string) => millimetres.safeParse(readMillimetres(text)).data ?? null;

/** The remembered wall opening, and the props of a `LengthField` for each of its measures. */
export function useOpening() {
  const { t } = useTranslation();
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
  // The 8 and the 89 on the way to 890 get no verdict and no error.
  const unfinished = editing !== null && (entered[editing] ?? 0) < SMALLEST_MEASURE_MM[editing];
  const settled = unfinished ? { ...entered, [editing]: null } : entered;
  const doubtful = doubtfulMeasures(settled);
  const meant = readAsCentimetres(settled);
  const isUnreadable = MEASURES.some((measure) => entered[measure] === null && textOf(measure).trim());
  const store = (opening: Measurements) => void setPreference('opening', opening).then(wentThrough);

  const errorOf = (measure: Measure) => {
    if (doubtful.includes(measure)) return t('systems.fit.tooSmall');
    return entered[measure] === null && readMillimetres(textOf(measure)) !== null ? fault('too_big') : undefined;
  };
  return {
    opening: trustedMeasurements(settled),
    isTyping: editing !== null,
    hasError: doubtful.length > 0 || isUnreadable,
    /** Takes the figure that is being typed as finished, and tells whether all can be sent. */
    finish: () => {
      setEditing(null);
      return doubtfulMeasures(entered).length === 0 && !isUnreadable;
    },
    /** The opening that was meant, if it was typed in centimetres. */
    meant: meant && (readAsCentimetres(entered) ?? { ...meant, ...(unfinished && { [editing]: entered[editing] }) }),
    replace: (opening: Measurements) => {
      setTyped({});
      store(opening);
    },
    fieldOf: (measure: Measure) => ({
      label: terms.measurement[measure],
      value: textOf(measure),
      smallestMm: SMALLEST_MEASURE_MM[measure],
      error: errorOf(measure),
      onChangeText: (text: string) => {
        setEditing(measure);
        setTyped({ ...typed, [measure]: text });
        store({ ...entered, [measure]: measured(text) });
      },
    }),
  };
}

export type OpeningForm = ReturnType<typeof useOpening>;
