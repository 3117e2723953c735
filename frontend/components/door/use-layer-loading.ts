import type { DoorLayer } from '@doors/domain';
import { useCallback, useState } from 'react';
import { createStore, useStore } from 'zustand';

type Outcomes = Record<string, { url: string; loaded: boolean }>;

/** Whether all of a door's layers show, or one has failed. A layer that arrives renders nothing unless that changes. */
export function useLayerLoading(layers: DoorLayer[]) {
  const [outcomes] = useState(() => createStore<Outcomes>(() => ({})));
  const onSettled = useCallback(
    (key: string, url: string, loaded: boolean) => outcomes.setState({ [key]: { url, loaded } }),
    [outcomes],
  );
  const loadedIn = (all: Outcomes) => layers.map(({ key, url }) => (all[key]?.url === url ? all[key].loaded : null));
  const ready = useStore(outcomes, (all) => loadedIn(all).every(Boolean));
  const failed = useStore(outcomes, (all) => loadedIn(all).includes(false));
  return { ready, failed, onSettled };
}
