import { reconcileDoor, sameChoice, type BasketLine, type DoorChoice } from '@doors/domain';
import { useTranslation } from 'react-i18next';
import { LeaveGuard } from '@/components/shell/leave-guard';
import { useDrafted, type DoorDraft } from '@/hooks/use-door-draft';
import { useDesigns } from '@/stores/designs';

/** A saved design or a basket line, as it is stored. */
interface KeptDoor {
  name: string;
  choice: DoorChoice;
  quantity?: number;
}

function useKeptDoor(line: BasketLine | undefined, designId: string | undefined): KeptDoor | undefined {
  const design = useDesigns().find(({ id }) => id === designId);
  const choice = line?.item.door?.choice;
  if (line && choice) return { name: choice.room || line.item.name, choice, quantity: line.quantity };
  return design && { name: design.name, choice: design };
}

interface UnsavedGuardProps {
  draft: DoorDraft;
  line: BasketLine | undefined;
  designId: string | undefined;
}

/** Asks before leaving a stored door that the shopper has changed. */
export function UnsavedGuard({ draft, line, designId }: UnsavedGuardProps) {
  const { t } = useTranslation();
  const kept = useKeptDoor(line, designId);
  // What the catalog has replaced since is no change of the shopper's.
  const before = kept?.choice.modelId === draft.model.id && reconcileDoor(draft.model, draft.index, kept.choice);
  const isChanged = useDrafted(
    draft,
    ({ choice, quantity }) => !before || !sameChoice(choice, before.choice) || quantity !== (kept.quantity ?? quantity),
  );
  if (!kept) return null;
  return (
    <LeaveGuard
      active={isChanged}
      title={t('configurator.unsaved.title')}
      hint={t('configurator.unsaved.hint', { name: kept.name })}
      stayLabel={t('configurator.unsaved.stay')}
      leaveLabel={t('configurator.unsaved.leave')}
    />
  );
}
