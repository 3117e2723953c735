import { Page } from '@/components/ui/page';

export const FeedbackRoute = () => <Page title="Feedback" />;
