import type { StockArt, UploadReply } from '@doors/domain';
import { useQuery } from '@tanstack/react-query';
import { send, SLOW_REPLY_WITHIN_MS } from './request';

/** The server draws one picture at a time, so a request may wait behind a batch of others. */
export const makeArt = <Reply = UploadReply>(
  path: 'reliefs' | 'finishes' | 'swatches' | 'flippedLayers',
  body: object,
) => send<Reply>('POST', path, body, SLOW_REPLY_WITHIN_MS);

export const useStockArt = () =>
  useQuery({
    queryKey: ['stock'],
    queryFn: () => send<StockArt>('GET', 'stock', undefined, SLOW_REPLY_WITHIN_MS),
    staleTime: 'static',
  });
