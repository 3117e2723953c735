import { Page } from '@/components/ui/page';

export const CategoriesRoute = () => <Page title="Categories" />;
