import { Page } from '@/components/ui/page';

export const DoorsRoute = () => <Page title="Doors" />;
