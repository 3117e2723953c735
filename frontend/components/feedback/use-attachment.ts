import { attachProject, type FeedbackTopic, type Measurements, type ProjectAttachment } from '@doors/domain';
import { useState } from 'react';
import { useCatalog } from '@/hooks/use-catalog';
import { useOwnDoor } from '@/hooks/use-shown-door';
import { usePreference } from '@/stores/preferences';

export const isProjectTopic = (topic: FeedbackTopic) => topic === 'door_system' || topic === 'custom_project';

/** The first catalog that has the system. What staff change after that leaves an open form alone. */
function useCatalogAsSeen(systemId: string | undefined) {
  const latest = useCatalog();
  const [seen, setSeen] = useState(latest);
  const isEnough = seen && (!systemId || seen.catalog.doorSystems.some(({ id }) => id === systemId));
  if (!isEnough && latest !== seen) setSeen(latest);
  return seen;
}

/** What a message on a project's topic brings along. */
export function useAttachment(
  topic: FeedbackTopic | undefined,
  systemId: string | undefined,
  opening: Measurements,
): ProjectAttachment | null {
  const loaded = useCatalogAsSeen(systemId);
  const room = usePreference('openingRoom');
  const door = useOwnDoor(loaded?.index);
  if (!loaded || !topic) return null;
  const { doorSystems, settings } = loaded.catalog;
  const offer = { settings, doorSystems: topic === 'door_system' ? doorSystems : [] };
  return attachProject({ systemId, opening, room, door }, offer, loaded.index);
}
