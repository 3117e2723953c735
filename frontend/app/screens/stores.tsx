import { Page } from '@/components/ui/page';

export const StoresRoute = () => <Page title="Stores" />;
