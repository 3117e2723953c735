import type { Language } from '@doors/domain';
import { staffOrderOf } from '../db/orders';
import type { OrderRow } from '../db/tables';
import { readPriceList } from '../price-lists/read';
import { orderSheets } from '../workbooks/order-sheets';
import { writeWorkbook } from '../workbooks/write';
import { serveJobs } from './serve-jobs';

const writeOrders = (rows: OrderRow[], language: Language) =>
  writeWorkbook(orderSheets(rows.map(staffOrderOf), language));

const jobs = { readPriceList, writeWorkbook, writeOrders };
export type WorkbookJobs = typeof jobs;

serveJobs(jobs);
