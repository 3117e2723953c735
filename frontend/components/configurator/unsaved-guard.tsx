import { reconcileDoor, sameChoice } from '@doors/domain';
import { useTranslation } from 'react-i18next';
import { LeaveGuard } from '@/components/shell/leave-guard';
import { useDrafted, type DoorDraft } from '@/hooks/use-door-draft';
import { useDesigns } from '@/stores/designs';

/** Asks before leaving a saved design that the shopper has changed. */
export function UnsavedGuard({ draft, designId }: { draft: DoorDraft; designId: string }) {
  const { t } = useTranslation();
  const design = useDesigns().find(({ id }) => id === designId);
  // What the catalog has replaced since is no change of the shopper's.
  const saved = design?.modelId === draft.model.id && reconcileDoor(draft.model, draft.index, design);
  const changed = useDrafted(draft, ({ choice }) => !(saved && sameChoice(choice, saved.choice)));
  if (!design) return null;
  return (
    <LeaveGuard
      active={changed}
      title={t('configurator.unsaved.title')}
      hint={t('configurator.unsaved.hint', { name: design.name })}
      stayLabel={t('configurator.unsaved.stay')}
      leaveLabel={t('configurator.unsaved.leave')}
    />
  );
}
