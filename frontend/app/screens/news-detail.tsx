import { Page } from '@/components/ui/page';

export const NewsDetailRoute = () => <Page title="NewsDetail" />;
