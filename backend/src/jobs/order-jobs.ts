import type { Language } from '@doors/domain';
import { staffOrderOf } from '../db/orders';
import type { OrderRow } from '../db/tables';
import { orderSheets } from '../workbooks/order-sheets';
import { writeWorkbook } from '../workbooks/write';

export const orderJobs = {
  writeOrders: (rows: OrderRow[], language: Language) => writeWorkbook(orderSheets(rows.map(staffOrderOf), language)),
};
