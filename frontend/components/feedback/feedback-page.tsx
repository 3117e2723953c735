import { MEASURES } from '@doors/domain';
import { useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { LeaveGuard } from '@/components/shell/leave-guard';
import { FoldingOpening } from '@/components/systems/fit/folding-opening';
import { ActionButton } from '@/components/ui/buttons';
import { useIsWide } from '@/components/ui/layout';
import { Note } from '@/components/ui/note';
import { Page } from '@/components/ui/page';
import { useOpening } from '@/hooks/use-opening';
import type { MessageDraft } from '@/stores/message-draft';
import { currentShopper } from '@/stores/shopper';
import { toast } from '@/stores/toast';
import { AttachmentCard } from './attachment-card';
import { MessageFields } from './message-fields';
import { isProjectTopic, useAttachment } from './use-attachment';
import { useFeedbackForm, useReadySentence, useSending } from './use-feedback-form';

type Subject = Partial<Omit<MessageDraft, 'message'>>;

const DOOR_MEASURES = MEASURES.filter((measure) => measure !== 'freeWallMm');

/** An unsent message comes back. So does what it was about, unless the form was opened for something else. */
function startFrom(subject: Subject): MessageDraft {
  const { messageDraft } = currentShopper();
  if (messageDraft && !subject.topic && !subject.orderNumber) return messageDraft;
  return { ...subject, topic: subject.topic ?? 'question', message: messageDraft?.message ?? '' };
}

export function FeedbackPage(subject: Subject) {
  const { t } = useTranslation();
  const [start] = useState(() => startFrom(subject));
  const form = useFeedbackForm(start);
  const topic = useWatch({ control: form.control, name: 'topic' });
  const projectTopic = [start.topic, topic].find(isProjectTopic);
  const openingForm = useOpening();
  const project = useAttachment(projectTopic, start.systemId, openingForm.opening);
  const [attached, setAttached] = useState(true);
  const attachment = attached ? project : null;

  const ready = attachment && projectTopic && (attachment.systemName ? 'system' : projectTopic);
  const sentence = ready ? t(`feedback.ready.${ready}`, { name: attachment.systemName ?? '' }) : '';
  useReadySentence(form, sentence);
  const { sending, unsent, discard, send } = useSending(form, { attachment, sentence });

  const page = useRef<ScrollView>(null);
  const hasOpening = projectTopic !== undefined && attached;
  const submit = () => {
    if (!hasOpening || openingForm.finish()) return send();
    page.current?.scrollTo({ y: 0, animated: false });
    toast({ text: t('feedback.checkOpening'), tone: 'bad' });
  };
  const isWide = useIsWide();
  const sendButton = <ActionButton label={t('feedback.send')} busy={sending} onPress={submit} />;
  return (
    <Page title={t('feedback.title')} footer={!isWide && sendButton} scrollRef={page}>
      {start.orderNumber ? (
        <Note tone="accent" icon="receipt-outline" text={t('feedback.aboutOrder', { number: start.orderNumber })} />
      ) : null}
      {start.message !== '' && <Note tone="neutral" icon="create-outline" text={t('feedback.restored')} />}
      {hasOpening && (
        <FoldingOpening
          optional
          form={openingForm}
          measures={projectTopic === 'door_system' ? MEASURES : DOOR_MEASURES}
        />
      )}
      <MessageFields form={form} sending={sending} />
      {attachment && <AttachmentCard attachment={attachment} onRemove={() => setAttached(false)} />}
      {project && !attached && (
        <ActionButton
          compact
          look="soft"
          icon="attach"
          label={t('feedback.attach')}
          onPress={() => setAttached(true)}
        />
      )}
      {isWide && sendButton}
      <LeaveGuard
        active={unsent}
        title={t('feedback.leave')}
        hint={t('feedback.leaveHint')}
        stayLabel={t('feedback.keep')}
        leaveLabel={t('feedback.discard')}
        onLeave={discard}
      />
    </Page>
  );
}
