import { z, type ChangePreview, type ChangeSource } from '@doors/domain';
import { setTimeout as pause } from 'node:timers/promises';
import { unstampedJson } from '../../db/catalog';
import { changeTable } from '../../db/catalog-changes';
import { HttpError, parseOrThrow } from '../../http-error';
import { found } from '../admin/checks';
import { flag, listQuerySchema, pageOf } from '../admin/list-query';
import type { CheckedChange } from '../catalog/writes';
import { inSlices } from '../in-slices';
import type { Services } from '../index';
import type { Step } from './plan';
import { previewOf, type Proposal } from './preview';
import { undoProposal, wayBackJson } from './way-back';

const changeQuerySchema = z.object({ apply: flag.default(false), fingerprint: z.string().optional() });

/** How often a change is planned, if the catalog keeps being edited meanwhile. */
const ATTEMPTS = 5;

/** Gives what to do within the change's transaction, which in turn gives the change's id. */
type Recorder = (steps: Step[]) => Promise<(stamp: string) => number>;

/** After the transaction, the requests that waited for it go ahead of this one's long reply. */
const REPLY_DELAY_MS = 20;

async function changeOf(steps: Step[]): Promise<CheckedChange> {
  const change: CheckedChange = { records: [], removals: [] };
  await inSlices(steps, ({ change: { list, id }, now }) => {
    if (now) change.records.push({ list, record: now, json: unstampedJson(now) });
    else change.removals.push({ list, id });
  });
  return change;
}

export type ChangeService = ReturnType<typeof changeService>;

/** Changes to many records: shown first, written in one transaction, and kept so that they can be taken back. */
export function changeService({ catalog, db, log }: Services) {
  const table = changeTable(db);

  function commit({ records, removals }: CheckedChange, record: (stamp: string) => number): number {
    let changeId = 0;
    catalog.commit({ records, removals }, (stamp) => (changeId = record(stamp)));
    log(`Staff wrote ${records.length} records and deleted ${removals.length} at once (change ${changeId})`);
    return changeId;
  }

  async function run(rawQuery: unknown, propose: () => Promise<Proposal>, recorder: Recorder): Promise<ChangePreview> {
    const { apply, fingerprint } = parseOrThrow(changeQuerySchema, rawQuery);
    for (let attempt = 0; attempt < ATTEMPTS; attempt++) {
      const { revision } = catalog;
      const { preview, steps } = await previewOf(catalog, await propose());
      if (!apply) return preview;
      if (preview.faults.length > 0) throw new HttpError(422, 'invalid', { faults: 'invalid' }, preview);
      if (fingerprint && fingerprint !== preview.fingerprint) throw new HttpError(409, 'preview_stale');
      if (steps.length === 0) return preview;
      const [change, record] = [await changeOf(steps), await recorder(steps)];
      if (catalog.revision !== revision) continue;
      const changeId = commit(change, record);
      await pause(REPLY_DELAY_MS);
      return { ...preview, changeId };
    }
    throw new HttpError(409, 'preview_stale');
  }

  return {
    /** Previews what `propose` gives, and with `apply=true` in the query also writes it. */
    make: (rawQuery: unknown, source: ChangeSource, propose: () => Promise<Proposal>) =>
      run(rawQuery, propose, async (steps) => {
        const wayBack = await wayBackJson(steps);
        return (stamp) => table.add(stamp, source, steps.length, wayBack);
      }),

    undo(id: string, rawQuery: unknown) {
      const propose = () => undoProposal(catalog, table, found(table.all().find((past) => String(past.id) === id)));
      return run(rawQuery, propose, async () => (stamp) => {
        table.markUndone(Number(id), stamp);
        return Number(id);
      });
    },

    history: (rawQuery: unknown) => pageOf(table.all(), parseOrThrow(listQuerySchema, rawQuery)),
  };
}
