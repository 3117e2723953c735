import type { ChangeFault, ChangePreview } from '@doors/domain';
import { createHash } from 'node:crypto';
import type { CatalogService } from '../catalog';
import { inSlices } from '../in-slices';
import { planEdit, type Edit, type Step } from './plan';
import { rangeFaults } from './range-faults';

export interface Proposal {
  edits: Edit[];
  faults: ChangeFault[];
  /** Goes into the reply as it is. */
  extra?: object;
}

const byPlace = (a: ChangeFault, b: ChangeFault) =>
  a.sheet === b.sheet ? (a.row ?? 0) - (b.row ?? 0) : (a.sheet ?? '') < (b.sheet ?? '') ? -1 : 1;

export async function previewOf(catalog: CatalogService, proposal: Proposal) {
  const steps: Step[] = [];
  const faults = [...proposal.faults];
  const hash = createHash('sha256');
  await inSlices(proposal.edits, (edit) => {
    const step = planEdit(catalog, edit);
    if (Array.isArray(step)) return void faults.push(...step);
    steps.push(step);
    // A new record gets another id each time that it is planned.
    hash.update(JSON.stringify({ ...step.change, id: step.was?.id }));
  });
  const preview: ChangePreview = {
    changes: steps.map(({ change }) => change),
    faults: faults.concat(await rangeFaults(catalog.staffIndex, steps)).sort(byPlace),
    fingerprint: hash.digest('hex'),
    ...proposal.extra,
  };
  return { preview, steps };
}
