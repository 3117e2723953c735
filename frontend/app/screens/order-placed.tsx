import { Page } from '@/components/ui/page';

export const OrderPlacedRoute = () => <Page title="OrderPlaced" />;
