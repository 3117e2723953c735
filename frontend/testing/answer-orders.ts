import { linesTotal } from '@doors/domain';
import { responseOf } from './http-fetch';

export const receiptFor = ({ id, lines }) =>
  responseOf(201, JSON.stringify({ id, number: '270106-4827', status: 'submitted', total: linesTotal(lines) }));

/** Answers each order with `reply`, and fails every other request. Gives the orders as they arrive. */
export function answerOrders(reply: (order) => unknown = receiptFor) {
  const sent = [];
  jest.mocked(fetch).mockImplementation(async (url, init): Promise<any> => {
    if (!String(url).endsWith('/orders')) throw new TypeError('Network request failed');
    sent.push(JSON.parse(String(init.body)));
    return reply(sent.at(-1));
  });
  return sent;
}
