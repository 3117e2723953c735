import { OrderDetails } from '@/components/orders/order-details';
import { WithOrder } from '@/components/orders/with-order';

export const OrderDetailRoute = () => <WithOrder>{(order) => <OrderDetails order={order} />}</WithOrder>;
