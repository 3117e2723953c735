import { formatCount, type ChangePreview } from '@doors/domain';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useRef } from 'react';
import { useWrite } from '../api/queries';
import { asRequestError, send, SLOW_REPLY_WITHIN_MS, withQuery } from '../api/request';
import { useLanguage } from '../words/wording';

export interface ChangeRequest {
  path: string;
  body?: object;
  /** Tells one request from another where the body is a form. */
  key?: unknown;
}

/** Previews a change, and applies exactly what was previewed. With null there is nothing to preview yet. */
export function useChange<Preview extends ChangePreview>(request: ChangeRequest | null) {
  const post = (query: Record<string, unknown>) =>
    send<Preview>('POST', withQuery(request?.path ?? '', query), request?.body, SLOW_REPLY_WITHIN_MS);
  // It is never read again by itself: after a lost reply, a fresh preview would offer the same 7% once more.
  const preview = useQuery({
    queryKey: ['preview', request?.path, request?.key ?? request?.body],
    queryFn: () => post({}),
    enabled: request !== null,
    placeholderData: keepPreviousData,
    staleTime: 'static',
    gcTime: 0,
  });
  const write = useWrite(() => post({ apply: true, fingerprint: preview.data?.fingerprint }));
  // The second half of a double click can come before the button is disabled.
  const isSending = useRef(false);
  function apply(onSuccess: (applied: Preview) => void) {
    if (isSending.current) return;
    isSending.current = true;
    write.mutate(undefined, {
      onSuccess,
      onError(error) {
        isSending.current = false;
        if (asRequestError(error).code !== 'unreachable') void preview.refetch();
      },
    });
  }

  const shown = request && !preview.error ? preview.data : undefined;
  const isSound = shown?.faults.length === 0 && shown.changes.length > 0;
  return {
    preview,
    shown,
    error: asRequestError(write.error).code === 'invalid' ? null : write.error,
    isApplying: write.isPending,
    canApply: isSound && !preview.isFetching,
    apply,
  };
}

export function useCount() {
  const language = useLanguage();
  return (count: number) => formatCount(count, language);
}
