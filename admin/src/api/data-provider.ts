import type { DataProvider } from 'react-admin';
import { recordPath, send, withQuery } from './request';

type Reading = Pick<DataProvider, 'getList' | 'getOne'>;

const reading: Reading = {
  getList: (list, { filter, sort, pagination }) =>
    send('GET', withQuery(list, { ...filter, ...pagination, sort: sort?.field, order: sort?.order.toLowerCase() })),
  getOne: async (list, { id }) => ({ data: await send('GET', recordPath(list, id)) }),
};

/** Only reads go through react-admin. Writes go through `useWrite`, which keeps a refusal's details for the page. */
export const dataProvider = reading as DataProvider;
