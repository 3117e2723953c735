import { Page } from '@/components/ui/page';

export const SystemCompareRoute = () => <Page title="SystemCompare" />;
