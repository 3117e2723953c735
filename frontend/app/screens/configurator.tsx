import { Page } from '@/components/ui/page';

export const ConfiguratorRoute = () => <Page title="Configurator" />;
