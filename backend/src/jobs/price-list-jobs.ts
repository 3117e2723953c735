import { readPriceList } from '../price-lists/read';
import { writeWorkbook } from '../workbooks/write';

export const priceListJobs = { readPriceList, writeWorkbook };
