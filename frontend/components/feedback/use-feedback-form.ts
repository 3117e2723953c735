import { feedbackFormSchema, type FeedbackForm, type FeedbackTopic, type ProjectAttachment } from '@doors/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useBusy } from '@/hooks/use-busy';
import { useStack } from '@/hooks/use-routing';
import { haptics } from '@/services/device/haptics';
import { sendFeedback } from '@/stores/outbox';
import { toast } from '@/stores/toast';

const FIELDS = feedbackFormSchema.keyof().options;

/** A message that was turned down after the shopper had left its form. The next form opens with it. */
const stranded: { form?: FeedbackForm } = {};
const strand = (form?: FeedbackForm) => void (stranded.form = form);

export function useFeedbackForm(topic: FeedbackTopic, attachment: ProjectAttachment | null) {
  const { t } = useTranslation();
  const stack = useStack();
  const [busy, run] = useBusy();
  const [done, setDone] = useState(false);
  const { control, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(feedbackFormSchema),
    defaultValues: stranded.form ?? { topic, name: '', contact: '', message: '' },
  });
  useEffect(() => strand(), []);
  const typed = useWatch({
    control,
    compute: ({ name, contact, message }) => `${name}${contact}${message}`.trim() !== '',
  });
  useEffect(() => {
    if (done && stack.isFocused()) stack.goBack();
  }, [done, stack]);

  const deliver = async (form: FeedbackForm) => {
    const result = await sendFeedback(form, attachment);
    if (result.outcome === 'sent' || result.outcome === 'queued') {
      toast({ text: t(`feedback.${result.outcome}`), tone: 'good' });
      return setDone(true);
    }
    if (!stack.isFocused()) strand(form);
    toast({ text: t(result.outcome === 'refused' ? 'feedback.refused' : 'common.notStored'), tone: 'bad' });
    if (result.outcome !== 'refused') return;
    for (const field of FIELDS) if (result.fields[field]) setError(field, { message: result.fields[field] });
  };

  return {
    control,
    setFocus,
    sending: busy || done,
    /** A message that is being sent is already stored, so leaving loses nothing. */
    unsent: typed && !busy && !done,
    send: () => run(handleSubmit(deliver, () => haptics.error())),
  };
}
