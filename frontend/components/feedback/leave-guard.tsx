import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/ui/buttons';
import { Sheet } from '@/components/ui/sheet';
import { Txt } from '@/components/ui/txt';
import { useStack } from '@/hooks/use-routing';
import { askBeforeClosing } from '@/services/device/closing';

/** While `active`, asks before any way of leaving the screen loses what was typed. */
export function LeaveGuard({ active }: { active: boolean }) {
  const { t } = useTranslation();
  const stack = useStack();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(active, ({ data }) => setLeaving(data.action));
  useEffect(() => (active ? askBeforeClosing() : undefined), [active]);
  if (!leaving) return null;

  const stay = () => setLeaving(null);
  const leave = () => {
    setLeaving(null);
    stack.dispatch(leaving);
  };
  return (
    <Sheet title={t('feedback.leave')} onClose={stay}>
      <Txt color="inkSecond">{t('feedback.leaveHint')}</Txt>
      <ActionButton label={t('feedback.keep')} onPress={stay} />
      <ActionButton look="danger" label={t('feedback.discard')} onPress={leave} />
    </Sheet>
  );
}
