import type { OrderStatus } from '@doors/domain';
import type { IconName } from '@/components/ui/icon';
import { Tag } from '@/components/ui/tag';
import type { Tone } from '@/components/ui/tones';
import { useLocale } from '@/hooks/use-locale';

const LOOKS: Record<OrderStatus, { tone: Tone; icon: IconName }> = {
  sending: { tone: 'notice', icon: 'time' },
  failed: { tone: 'bad', icon: 'alert-circle' },
  submitted: { tone: 'accent', icon: 'paper-plane' },
  confirmed: { tone: 'accent', icon: 'checkmark-circle' },
  in_production: { tone: 'accent', icon: 'hammer' },
  delivered: { tone: 'good', icon: 'checkmark-done' },
  cancelled: { tone: 'neutral', icon: 'close-circle' },
};

export const StatusTag = ({ status }: { status: OrderStatus }) => (
  <Tag {...LOOKS[status]} label={useLocale().terms.orderStatus[status]} />
);
