import { Page } from '@/components/ui/page';

export const NewsListRoute = () => <Page title="NewsList" />;
