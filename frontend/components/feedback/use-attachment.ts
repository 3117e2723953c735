import {
  attachProject,
  sameChoice,
  type FeedbackTopic,
  type Measurements,
  type ProjectAttachment,
} from '@doors/domain';
import { useEffect, useState } from 'react';
import { useCatalog } from '@/hooks/use-catalog';
import { useOwnDoor } from '@/hooks/use-shown-door';
import { refreshCatalog } from '@/stores/catalog';
import { usePreference } from '@/stores/preferences';

export const isProjectTopic = (topic: FeedbackTopic) => topic === 'door_system' || topic === 'custom_project';

/**
 * The latest catalog, since the server works the figures out from its own. One that has lost the form's system or door
 * is passed over, so that the attachment stays.
 */
function useCatalogWith(systemId: string | undefined) {
  const latest = useCatalog();
  const [kept, setKept] = useState(latest);
  const keptDoor = useOwnDoor(kept?.index);
  const latestDoor = useOwnDoor(latest?.index);
  const hasSystem = (loaded: typeof latest) => loaded?.catalog.doorSystems.some(({ id }) => id === systemId);
  const losesDoor = keptDoor && !(latestDoor && sameChoice(keptDoor.choice, latestDoor.choice));
  const losesSystem = hasSystem(kept) && !hasSystem(latest);
  const bringsSystem = !hasSystem(kept) && hasSystem(latest);
  if (latest !== kept && (bringsSystem || !(losesSystem || losesDoor))) setKept(latest);
  return { loaded: kept, door: keptDoor };
}

/** What a message on a project's topic brings along. */
export function useAttachment(
  topic: FeedbackTopic | undefined,
  systemId: string | undefined,
  opening: Measurements,
): ProjectAttachment | null {
  const { loaded, door } = useCatalogWith(systemId);
  const room = usePreference('openingRoom');
  useEffect(() => void (topic && refreshCatalog()), [topic]);
  if (!loaded || !topic) return null;
  const { doorSystems, settings } = loaded.catalog;
  const offer = { settings, doorSystems: topic === 'door_system' ? doorSystems : [] };
  return attachProject({ systemId, opening, room, door }, offer, loaded.index);
}
