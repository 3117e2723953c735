import { Page } from '@/components/ui/page';

export const SavedRoute = () => <Page title="Saved" />;
