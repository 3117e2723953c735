import { useState } from 'react';
import { removeEmpty, useDebouncedEvent, useListContext } from 'react-admin';
import { parsePath, useLocation, useSearchParams } from 'react-router-dom';

const PAUSE_MS = 200;

/**
 * A list's search text, which reaches the list through the address after a pause in typing.
 * The list's own delayed `setFilters` would bring the list back over a record that was opened in that pause.
 */
export function useSearchText() {
  const { filterValues } = useListContext();
  const { pathname } = useLocation();
  const [params, setParams] = useSearchParams();
  const [typed, setTyped] = useState<string | null>(null);

  const searchAfterPause = useDebouncedEvent((q: string) => {
    // The address changes before the next page is drawn, so it is the first to know that the list was left.
    if (parsePath(location.hash.slice(1)).pathname !== pathname) return;
    const filter = JSON.stringify(removeEmpty({ ...filterValues, q }));
    setParams({ ...Object.fromEntries(params), filter, page: '1' });
  }, PAUSE_MS);

  const text: string = typed ?? filterValues.q ?? '';
  const type = (q: string) => {
    setTyped(q);
    searchAfterPause(q);
  };
  return { text, type, leave: () => setTyped(null) };
}
