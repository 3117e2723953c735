import { Page } from '@/components/ui/page';

export const HomeRoute = () => <Page title="Home" />;
