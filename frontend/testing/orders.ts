import type { OrderForm } from '@doors/domain';

export const FORM: OrderForm = {
  customerName: 'Anna Sample',
  phone: '+79000000001',
  email: null,
  city: 'msk',
  fulfilment: 'delivery',
  address: '1 Sample Street',
  comment: 'Ring twice',
  storeId: null,
  cityName: null,
};

/** A made-to-measure door. Each `n` up to 700 gives another. */
export const measured = (n: number) => ({ modelId: 'verona', glassId: 'satin', isCustomSize: true, widthMm: 500 + n });
