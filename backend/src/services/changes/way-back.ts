import { recordName, type PastChange } from '@doors/domain';
import type { changeTable } from '../../db/catalog-changes';
import type { CatalogService } from '../catalog';
import { inSlices } from '../in-slices';
import type { Edit, Step } from './plan';
import type { Proposal } from './preview';

/** The edit that takes one step back, with the record's name and the time that it had before. */
type StepBack = Edit & { name: string; updatedAt?: string };

export async function wayBackJson(steps: Step[]): Promise<string> {
  const parts: string[] = [];
  await inSlices(steps, ({ change: { list, id, name, before }, was }) => {
    const back: StepBack = { list, id, name, fields: was ? before : null, updatedAt: was?.updatedAt };
    parts.push(JSON.stringify(back));
  });
  return `[${parts.join()}]`;
}

/** The edits that take a change back, and a fault for each of its records that has been edited since. */
export async function undoProposal(catalog: CatalogService, table: ReturnType<typeof changeTable>, change: PastChange) {
  const read = new Map<number, Map<string, StepBack>>();
  function stepsOf(id: number): Map<string, StepBack> {
    const stored = () => JSON.parse(table.wayBack(id) ?? '[]') as StepBack[];
    const steps = read.get(id) ?? new Map(stored().map((step) => [`${step.list}/${step.id}`, step]));
    read.set(id, steps);
    return steps;
  }

  // A later change that was itself taken back is no edit, so several can be undone one after another.
  const undoneAt = new Map(table.all().map(({ undoneAt, id }) => [undoneAt, id]));
  function lastEditOf(key: string, updatedAt: string | undefined): string | undefined {
    const undone = updatedAt && undoneAt.get(updatedAt);
    return undone ? lastEditOf(key, stepsOf(undone).get(key)?.updatedAt) : updatedAt;
  }

  const proposal: Proposal = { edits: [], faults: [] };
  await inSlices(change.undoneAt ? [] : stepsOf(change.id), ([key, step]) => {
    const record = catalog.get(step.list, step.id);
    if (record && lastEditOf(key, record.updatedAt) === change.madeAt) proposal.edits.push(step);
    // What the change added and staff have since deleted is already as it was before.
    else if (record || step.fields)
      proposal.faults.push({ id: step.id, name: record ? recordName(record) : step.name, cause: 'edited_since' });
  });
  return proposal;
}
