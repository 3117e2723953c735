import { Page } from '@/components/ui/page';

export const ProductListRoute = () => <Page title="ProductList" />;
