export const SERVER_STATUSES = ['submitted', 'confirmed', 'in_production', 'delivered', 'cancelled'] as const;
export type ServerStatus = (typeof SERVER_STATUSES)[number];

/** `sending` and `failed` exist only on the phone. */
export const ORDER_STATUSES = ['sending', 'failed', ...SERVER_STATUSES] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

/** Where staff may move an order next. */
export const NEXT_STATUSES: Record<ServerStatus, readonly Exclude<ServerStatus, 'submitted'>[]> = {
  submitted: ['confirmed', 'cancelled'],
  confirmed: ['in_production', 'cancelled'],
  in_production: ['delivered', 'cancelled'],
  delivered: [],
  cancelled: [],
};

/** Where an order returns to when staff take its last step back. */
export const previousStatus = (history: readonly { status: ServerStatus }[]) => history.at(-2)?.status;
