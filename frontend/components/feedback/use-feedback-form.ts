import { formatPhone, type FeedbackForm, type ProjectAttachment } from '@doors/domain';
import { feedbackFormSchema } from '@doors/domain/src/forms';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useBusy } from '@/hooks/use-busy';
import { useStack } from '@/hooks/use-routing';
import { haptics } from '@/services/device/haptics';
import { saveMessageDraft, type MessageDraft } from '@/stores/message-draft';
import { sendFeedback } from '@/stores/outbox';
import { currentShopper } from '@/stores/shopper';
import { toast } from '@/stores/toast';

const FIELDS = ['name', 'contact', 'message'] as const;
const DRAFT_EVERY_MS = 400;

/** The form, with the name and the contact that were last typed here or in an order. */
export function useFeedbackForm({ topic, message, orderNumber }: MessageDraft) {
  const { customerName = '', phone = '', email } = currentShopper().draft;
  return useForm<FeedbackForm>({
    resolver: zodResolver(feedbackFormSchema),
    defaultValues: { topic, name: customerName, contact: formatPhone(phone) || email || '', message, orderNumber },
  });
}

/** Fills an unwritten message with a ready sentence, and keeps it current until the shopper changes it. */
export function useReadySentence({ getValues, setValue }: UseFormReturn<FeedbackForm>, sentence: string): void {
  const offered = useRef('');
  useEffect(() => {
    if (getValues('message') === offered.current) setValue('message', sentence);
    offered.current = sentence;
  }, [sentence, getValues, setValue]);
}

interface Extras {
  attachment: ProjectAttachment | null;
  sentence: string;
}

/** Keeps the message on the device while it is written, and sends it. */
export function useSending(form: UseFormReturn<FeedbackForm>, { attachment, sentence }: Extras) {
  const { t } = useTranslation();
  const stack = useStack();
  const [busy, run] = useBusy();
  const [done, setDone] = useState(false);
  const { control, getValues, handleSubmit, setError, subscribe } = form;
  const isOwn = (message: string) => ![sentence.trim(), ''].includes(message.trim());
  const written = isOwn(useWatch({ control, name: 'message' }));

  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const store = (keepMessage: boolean) => {
    clearTimeout(timer.current);
    timer.current = undefined;
    const { topic, name, contact, message, orderNumber } = getValues();
    const about = { topic, systemId: attachment?.systemId ?? undefined, orderNumber: orderNumber ?? undefined };
    const sender = { name: name.trim(), contact: feedbackFormSchema.shape.contact.safeParse(contact).data };
    void saveMessageDraft(keepMessage && isOwn(message) ? { ...about, message } : null, sender);
  };
  const keepDraft = useEffectEvent(() => store(true));
  useEffect(() => {
    const callback = ({ type }: { type?: string }) => {
      if (type === 'change' && timer.current === undefined) timer.current = setTimeout(keepDraft, DRAFT_EVERY_MS);
    };
    return subscribe({ formState: { values: true }, callback });
  }, [subscribe]);
  useEffect(() => {
    if (done && stack.isFocused()) stack.goBack();
  }, [done, stack]);

  const deliver = async (values: FeedbackForm) => {
    const sending = sendFeedback(values, attachment);
    // The queue holds it now, and a draft that came back after a restart would be sent twice.
    store(false);
    const result = await sending;
    if (result.outcome === 'sent' || result.outcome === 'queued') {
      toast({ text: t(`feedback.${result.outcome}`), tone: 'good' });
      return setDone(true);
    }
    store(true);
    toast({ text: t(result.outcome === 'refused' ? 'feedback.refused' : 'common.notStored'), tone: 'bad' });
    if (result.outcome !== 'refused') return;
    for (const field of FIELDS) if (result.fields[field]) setError(field, { message: result.fields[field] });
  };

  return {
    sending: busy || done,
    /** A message that is being sent is already stored, so leaving loses nothing. */
    unsent: written && !busy && !done,
    discard: () => store(false),
    send: () => run(handleSubmit(deliver, () => haptics.error())),
  };
}
