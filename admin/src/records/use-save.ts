import { useRef } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useWrite } from '../api/queries';
import { asRequestError, recordPath, send } from '../api/request';
import { mergeEdits } from './checking';

export interface SaveTarget {
  method: 'POST' | 'PUT';
  path: string;
  initial: FieldValues;
}

const holdsEdits = (stored: FieldValues, opened: FieldValues, sent: FieldValues) =>
  JSON.stringify({ ...mergeEdits(opened, sent, stored), updatedAt: stored.updatedAt }) === JSON.stringify(stored);

/** Saves a form. If an earlier Save went through and only its reply was lost, the next one carries on from it. */
export function useSave({ method, path, initial }: SaveTarget) {
  const unanswered = useRef<FieldValues[]>([]);

  async function save(values: FieldValues): Promise<unknown> {
    try {
      return await send(method, path, values);
    } catch (error) {
      if (!asRequestError(error).code.endsWith('conflict') || unanswered.current.length === 0) throw error;
      const storedPath = method === 'POST' ? recordPath(path, values.id) : path;
      const stored = await send<FieldValues>('GET', storedPath);
      if (method === 'PUT' && !unanswered.current.some((sent) => holdsEdits(stored, initial, sent))) throw error;
      return send('PUT', storedPath, { ...values, updatedAt: stored.updatedAt });
    }
  }

  return useWrite((values: FieldValues) =>
    save(values).catch((error: unknown) => {
      if (asRequestError(error).code === 'unreachable') unanswered.current.push(values);
      throw error;
    }),
  );
}
