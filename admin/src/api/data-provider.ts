import { LIST_SCHEMAS } from '@doors/domain';
import type { DataProvider } from 'react-admin';
import { recordPath, send, withQuery } from './request';

type Reading = Pick<DataProvider, 'getList' | 'getOne'>;

const reading: Reading = {
  getList(list, { filter, sort, pagination }) {
    // Unless staff have picked a column, a search of the catalog puts the closest matches first.
    const closestFirst = filter?.q && sort?.field === 'createdAt' && list in LIST_SCHEMAS;
    const order = closestFirst ? {} : { sort: sort?.field, order: sort?.order.toLowerCase() };
    return send('GET', withQuery(list, { ...filter, ...pagination, ...order }));
  },
  getOne: async (list, { id }) => ({ data: await send('GET', recordPath(list, id)) }),
};

/** Only reads go through react-admin. Writes go through `useWrite`, which keeps a refusal's details for the page. */
export const dataProvider = reading as DataProvider;
