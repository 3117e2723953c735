import { Page } from '@/components/ui/page';

export const OrderDetailRoute = () => <Page title="OrderDetail" />;
