import { FEEDBACK_TOPICS } from '@doors/domain';
import { FeedbackPage } from '@/components/feedback/feedback-page';
import { useParams } from '@/hooks/use-routing';

export function FeedbackRoute() {
  const params = useParams<'Feedback'>();
  // A link can carry any text as its topic.
  const topic = FEEDBACK_TOPICS.find((known) => known === params?.topic) ?? 'question';
  return <FeedbackPage topic={topic} systemId={params?.systemId} />;
}
