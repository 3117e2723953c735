import { Page } from '@/components/ui/page';

export const CheckoutRoute = () => <Page title="Checkout" />;
