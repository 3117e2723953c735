import { Page } from '@/components/ui/page';

export const DoorDetailRoute = () => <Page title="DoorDetail" />;
