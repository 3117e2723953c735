import type { DoorModel } from '@doors/domain';
import { useIsMutating, useMutation, useQueryClient } from '@tanstack/react-query';
import { useStore, useStoreContext } from 'react-admin';
import { asRequestError, newRecordId, recordPath, send, SLOW_REPLY_WITHIN_MS, uploadFile } from '../api/request';
import { withPhoto, type BatchPhoto, type Placement } from './batch';
import { doorFromPhoto } from './photo-door';

const PHOTOS = 'photos.batch';
const PROGRESS = 'photos.progress';
const NO_PHOTOS: BatchPhoto[] = [];
const WORKING = { mutationKey: ['photo-batch'] };

interface Progress {
  step: 'reading' | 'approving';
  done: number;
  total: number;
}

function failureOf(error: unknown): Pick<BatchPhoto, 'failure' | 'fault'> {
  const { code, detail } = asRequestError(error);
  return { failure: code, fault: code === 'invalid' ? Object.values(detail.fields ?? {})[0] : undefined };
}

async function readFile(file: File): Promise<BatchPhoto> {
  const photo: BatchPhoto = { id: newRecordId(), fileName: file.name };
  try {
    photo.imageUrl = await uploadFile(file, 'picture');
    return { ...photo, door: await doorFromPhoto({ imageUrl: photo.imageUrl }) };
  } catch (error) {
    return { ...photo, ...failureOf(error) };
  }
}

const warnOfLeaving = (event: BeforeUnloadEvent) => event.preventDefault();

/** The batch lives in react-admin's store, so work goes on while staff open other pages, and survives a reload. */
export function usePhotoBatch() {
  const store = useStoreContext();
  const client = useQueryClient();
  const [photos] = useStore(PHOTOS, NO_PHOTOS);
  const [progress] = useStore<Progress>(PROGRESS);
  const isWorking = useIsMutating(WORKING) > 0;

  const update = (change: (photos: BatchPhoto[]) => BatchPhoto[]) =>
    store.setItem(PHOTOS, change(store.getItem<BatchPhoto[]>(PHOTOS) ?? NO_PHOTOS));
  const edit = (id: string, change: Partial<BatchPhoto>) =>
    update((all) => all.map((photo) => (photo.id === id ? { ...photo, ...change } : photo)));

  const { mutate: runInTurn } = useMutation({
    ...WORKING,
    async mutationFn({ step, tasks }: { step: Progress['step']; tasks: (() => Promise<void>)[] }) {
      addEventListener('beforeunload', warnOfLeaving);
      for (const [done, task] of tasks.entries()) {
        store.setItem<Progress>(PROGRESS, { step, done, total: tasks.length });
        await task();
      }
    },
    onSettled() {
      removeEventListener('beforeunload', warnOfLeaving);
      return client.invalidateQueries();
    },
  });

  async function add(file: File) {
    const photo = await readFile(file);
    const isRepeat = (other: BatchPhoto) =>
      other.fileName === photo.fileName && (other.imageUrl ?? photo.imageUrl) === photo.imageUrl;
    // A file that is chosen again takes the place of its failed attempt, but not of a door that staff may have corrected.
    const isKept = (other: BatchPhoto) => isRepeat(other) && other.door && !other.approved;
    update((all) => (all.some(isKept) ? all : [...all.filter((other) => !isRepeat(other)), photo]));
  }

  async function approve(placement: Placement, plainGlassIds: string[], putOnSale: boolean) {
    if (!placement.model) return;
    const { id: modelId } = placement.model;
    const path = recordPath('models', modelId);
    try {
      const stored = await send<DoorModel>('GET', path);
      // One that already has its pictures was hidden on purpose.
      const isNew = !stored.reliefUrl || stored.images.length === 0;
      const hidden = stored.hidden && !(putOnSale && isNew && placement.isSource);
      await send('PUT', path, { ...withPhoto(stored, placement, plainGlassIds), hidden }, SLOW_REPLY_WITHIN_MS);
      edit(placement.photo.id, { modelId, approved: true, failure: undefined, fault: undefined });
    } catch (error) {
      edit(placement.photo.id, failureOf(error));
    }
  }

  return {
    photos,
    progress: isWorking ? progress : undefined,
    edit,
    approve,
    remove: (ids: string[]) => update((all) => all.filter(({ id }) => !ids.includes(id))),
    addFiles: (files: File[]) => runInTurn({ step: 'reading', tasks: files.map((file) => () => add(file)) }),
    approveInTurn: (tasks: (() => Promise<void>)[]) => runInTurn({ step: 'approving', tasks }),
  };
}
