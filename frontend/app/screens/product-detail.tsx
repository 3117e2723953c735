import { Page } from '@/components/ui/page';

export const ProductDetailRoute = () => <Page title="ProductDetail" />;
