import { bulkActionSchema, type BulkAction, type BulkRequest, type ChangePreview } from '@doors/domain';
import { useState, type ReactNode } from 'react';
import { ChangeDialog } from './change-dialog';
import { useRangeWords } from './words';

export interface BulkDialogProps {
  type: BulkAction['type'];
  target: Omit<BulkRequest, 'action'>;
  onApplied: (applied: ChangePreview) => void;
  onClose: () => void;
}

/** `settings` is the rest of the action, as far as staff have given it. */
export function BulkDialog({
  type,
  target,
  settings,
  ...dialog
}: BulkDialogProps & { settings?: object; children?: ReactNode }) {
  const words = useRangeWords();
  const action = bulkActionSchema.safeParse({ type, ...settings }).data;
  // Records are left out of the action that they were at fault in, and of no other.
  const [leftOut, setLeftOut] = useState<Record<string, string[]>>({});
  const key = JSON.stringify(action ?? null);
  const except = leftOut[key] ?? [];
  return (
    <ChangeDialog
      {...dialog}
      title={words.action[type]}
      action={words.apply}
      request={action ? { path: 'changes', body: { ...target, except, action } } : null}
      onLeaveOut={(ids) => setLeftOut({ [key]: [...except, ...ids] })}
    />
  );
}
