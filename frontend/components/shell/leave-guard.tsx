import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { ActionButton } from '@/components/ui/buttons';
import { Sheet } from '@/components/ui/sheet';
import { Txt } from '@/components/ui/txt';
import { useStack } from '@/hooks/use-routing';
import { askBeforeClosing } from '@/services/device/closing';

interface LeaveGuardProps {
  active: boolean;
  title: string;
  hint: string;
  stayLabel: string;
  leaveLabel: string;
  onLeave?: () => void;
}

/** While `active`, asks before any way of leaving the screen loses what was typed. */
export function LeaveGuard({ active, title, hint, stayLabel, leaveLabel, onLeave }: LeaveGuardProps) {
  const stack = useStack();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(active, ({ data }) => setLeaving(data.action));
  useEffect(() => (active ? askBeforeClosing() : undefined), [active]);
  if (!leaving) return null;

  const stay = () => setLeaving(null);
  const leave = () => {
    setLeaving(null);
    onLeave?.();
    stack.dispatch(leaving);
  };
  return (
    <Sheet title={title} onClose={stay}>
      <Txt color="inkSecond">{hint}</Txt>
      <ActionButton label={stayLabel} onPress={stay} />
      <ActionButton look="danger" label={leaveLabel} onPress={leave} />
    </Sheet>
  );
}
