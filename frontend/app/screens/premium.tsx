import { Page } from '@/components/ui/page';

export const PremiumRoute = () => <Page title="Premium" />;
