import { Page } from '@/components/ui/page';

export const MyOrdersRoute = () => <Page title="MyOrders" />;
