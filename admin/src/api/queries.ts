import { indexById, type DoorOption, type ListReply, type ProductCategory, type StaffOverview } from '@doors/domain';
import { QueryClient, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { send } from './request';

// The browser's idea of being offline says nothing about a server on the same machine or network.
export const queryClient = new QueryClient({
  defaultOptions: { queries: { retry: false, networkMode: 'always' }, mutations: { networkMode: 'always' } },
});

const reading = <T>(path: string) => ({ queryKey: ['api', path], queryFn: () => send<T>('GET', path) });

export const useRead = <T>(path: string) => useQuery(reading<T>(path));

/** Reads once, so that a form is never reset under someone's hands. */
export const useSnapshot = <T>(path: string | null) =>
  useQuery({
    ...reading<T>(path ?? ''),
    queryKey: ['snapshot', path],
    enabled: path !== null,
    gcTime: 0,
    staleTime: 'static',
  });

/** A write, after which whatever is on the page is read again. */
export function useWrite<Input = void, Reply = unknown>(write: (input: Input) => Promise<Reply>) {
  const client = useQueryClient();
  return useMutation({ mutationFn: write, onSettled: () => void client.invalidateQueries() });
}

const OVERVIEW_REFRESH_MS = 30_000;

export const useOverview = () =>
  useQuery({ ...reading<StaffOverview>('overview'), refetchInterval: OVERVIEW_REFRESH_MS });

const indexOptions = (reply: ListReply<DoorOption>) => ({ options: indexById(reply.data) });
export type OptionIndex = ReturnType<typeof indexOptions>;

export const useOptionIndex = () =>
  useQuery({ ...reading<ListReply<DoorOption>>('options?sort=name&order=asc'), select: indexOptions });

export const useCategories = () => useRead<ListReply<ProductCategory>>('categories?sort=sort&order=asc');
