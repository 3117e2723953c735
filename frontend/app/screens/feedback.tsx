import { askedOrderNumber, FEEDBACK_TOPICS } from '@doors/domain';
import { useTranslation } from 'react-i18next';
import { FeedbackPage } from '@/components/feedback/feedback-page';
import { Page } from '@/components/ui/page';
import { useParams } from '@/hooks/use-routing';
import { useShopperLoaded } from '@/stores/shopper';

export function FeedbackRoute() {
  const { t } = useTranslation();
  const params = useParams<'Feedback'>();
  // The form starts from what is stored.
  if (!useShopperLoaded()) return <Page title={t('feedback.title')} />;
  // A link can carry any text in these.
  const topic = FEEDBACK_TOPICS.find((known) => known === params?.topic);
  const orderNumber = askedOrderNumber.safeParse(params?.orderNumber).data;
  return <FeedbackPage topic={topic} systemId={params?.systemId} orderNumber={orderNumber} />;
}
