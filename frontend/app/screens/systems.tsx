import { Page } from '@/components/ui/page';

export const SystemsRoute = () => <Page title="Systems" />;
