import { highlightsOf, isHighlights, type Highlights } from '@doors/domain/src/catalog/highlights';
import type { Catalog } from '@doors/domain';
import { create } from 'zustand';
import { askServer } from '@/services/api';
import { logger } from '@/services/logger';
import { readLines, writeLines } from '@/services/storage/catalog-text';

/** The default limit is the domain's, and reading it would build every schema before Home's first frame. */
const TIMEOUT_MS = 10_000;

export const useHighlightsStore = create(() => ({ highlights: null as Highlights | null }));

function showUnlessShown(highlights: unknown): void {
  if (!useHighlightsStore.getState().highlights && isHighlights(highlights))
    useHighlightsStore.setState({ highlights });
}

/** Call it before the first render. Home shows whichever comes first, the kept copy or the server's. */
export function loadHighlights(): void {
  const kept = readLines('highlights').then(([line = 'null']) => JSON.parse(line));
  for (const source of [kept, askServer('/highlights', {}, TIMEOUT_MS)]) {
    source.then(showUnlessShown, (cause) => logger.warn('Could not load the highlights', cause));
  }
}

/** Once there is a catalog, Home follows it. */
export function showHighlightsOf(catalog: Catalog): void {
  const highlights = highlightsOf(catalog);
  const same = JSON.stringify(highlights) === JSON.stringify(useHighlightsStore.getState().highlights);
  if (!same) useHighlightsStore.setState({ highlights });
}

export const keepHighlights = () =>
  writeLines('highlights', [JSON.stringify(useHighlightsStore.getState().highlights)]);
