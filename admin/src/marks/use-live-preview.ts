import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useDebouncedEvent } from 'react-admin';

const PAUSE_MS = 400;

/** Something that staff adjust, and what the server makes of it after each pause. */
export function useLivePreview<Draft, Made>(initial: Draft, make: (draft: Draft) => Promise<Made>) {
  const [draft, setDraft] = useState(initial);
  const [settled, setSettled] = useState(draft);
  const settleSoon = useDebouncedEvent(setSettled, PAUSE_MS);
  const preview = useQuery<Made>({
    queryKey: ['preview', settled],
    queryFn: () => make(settled),
    placeholderData: keepPreviousData,
    staleTime: 'static',
  });

  function change(next: Draft) {
    setDraft(next);
    settleSoon(next);
  }

  return { draft, change, preview, isCurrent: settled === draft && preview.isSuccess && !preview.isPlaceholderData };
}
