import { Page } from '@/components/ui/page';

export const SystemDetailRoute = () => <Page title="SystemDetail" />;
