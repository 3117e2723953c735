import { Page } from '@/components/ui/page';

export const BasketRoute = () => <Page title="Basket" />;
