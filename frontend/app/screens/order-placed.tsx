import { Confirmation } from '@/components/orders/confirmation';
import { WithOrder } from '@/components/orders/with-order';

export const OrderPlacedRoute = () => <WithOrder>{(order) => <Confirmation order={order} />}</WithOrder>;
