import type { LayoutCorrection, PriceListPreview, RecordChange, RowPlace } from '@doors/domain';
import { useState } from 'react';
import { newRecordId } from '../api/request';
import { useChange } from './use-change';

interface Choices {
  sheets: LayoutCorrection[];
  skip: RowPlace[];
  patternId?: string;
  details?: boolean;
}

export type Import = ReturnType<typeof useImport>;

export const countOf = (changes: RecordChange[], action: RecordChange['action']) =>
  changes.filter((change) => change.action === action).length;

/** One file's preview, read again whenever staff correct something. */
export function useImport(file: File) {
  const [fileKey] = useState(newRecordId);
  const [choices, setChoices] = useState<Choices>({ sheets: [], skip: [] });
  const body = new FormData();
  for (const [name, value] of Object.entries({ ...choices, label: file.name })) {
    body.set(name, typeof value === 'string' ? value : JSON.stringify(value));
  }
  body.set('file', file);
  const change = useChange<PriceListPreview>({ path: 'priceList', body, key: [fileKey, choices] });

  const choose = (next: Partial<Choices>) => setChoices({ ...choices, ...next });
  const correctionOf = (sheet: string) => choices.sheets.find((one) => one.sheet === sheet);
  return {
    ...change,
    choices,
    choose,
    /** With the corrections that the server has not answered yet, so that the next one builds on them. */
    sheets: (change.shown?.sheets ?? []).map((report) => {
      const correction = correctionOf(report.sheet);
      return { ...report, ...correction, columns: correction?.columns ?? report.columns };
    }),
    correct: (next: LayoutCorrection) =>
      choose({
        sheets: [
          ...choices.sheets.filter(({ sheet }) => sheet !== next.sheet),
          { ...correctionOf(next.sheet), ...next },
        ],
      }),
  };
}
