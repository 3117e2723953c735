import { Page } from '@/components/ui/page';

export const TryOnRoute = () => <Page title="TryOn" />;
