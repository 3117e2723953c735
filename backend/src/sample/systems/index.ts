import type { DraftLists } from '@doors/domain';
import type { SampleKit } from '../kit';

export const sampleSystems: (kit: SampleKit) => Promise<DraftLists['doorSystems']> = async () => [];
