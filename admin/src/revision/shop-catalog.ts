import { indexCatalog, type Catalog } from '@doors/domain';
import { queryOptions } from '@tanstack/react-query';
import { RequestError } from '../api/request';

async function readCatalog() {
  const response = await fetch('/catalog', { signal: AbortSignal.timeout(20_000) }).catch(() => null);
  if (!response?.ok) throw new RequestError('unreachable');
  const catalog = (await response.json()) as Catalog;
  return { index: indexCatalog(catalog), settings: catalog.settings };
}

export type ShopCatalog = Awaited<ReturnType<typeof readCatalog>>;

/** The catalog as shoppers see it, which is what the server prices a revision from. */
export const shopCatalogQuery = queryOptions({ queryKey: ['shop-catalog'], queryFn: readCatalog });
