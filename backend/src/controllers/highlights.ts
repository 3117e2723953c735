import { highlightsOf } from '@doors/domain';
import type { RequestHandler } from 'express';
import type { CatalogService } from '../services/catalog';

/** What Home shows, so that it need not wait for the whole catalog. */
export const sendHighlights =
  (catalog: CatalogService): RequestHandler =>
  (_req, res) =>
    void res.json(highlightsOf(catalog.reply()));
