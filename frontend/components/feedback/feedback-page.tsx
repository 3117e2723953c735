import { FEEDBACK_TOPICS, type FeedbackTopic, type ProjectAttachment } from '@doors/domain';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PrivacyLine } from '@/components/shell/privacy-line';
import { ActionButton } from '@/components/ui/buttons';
import { Card } from '@/components/ui/card';
import { FormField } from '@/components/ui/form-field';
import { Page } from '@/components/ui/page';
import { Select } from '@/components/ui/select';
import { useCatalog } from '@/hooks/use-catalog';
import { useLocale } from '@/hooks/use-locale';
import { useOwnDoor } from '@/hooks/use-shown-door';
import { usePreference } from '@/stores/preferences';
import { AttachmentCard, type Project } from './attachment-card';
import { LeaveGuard } from './leave-guard';
import { useFeedbackForm } from './use-feedback-form';

function useProject(systemId: string | undefined): Project | null {
  const loaded = useCatalog();
  const measurements = usePreference('opening');
  const door = useOwnDoor(loaded?.index);
  const system = loaded?.catalog.doorSystems.find(({ id }) => id === systemId);
  return system ? { system, measurements, door } : null;
}

const attachmentOf = ({ system, measurements, door }: Project): ProjectAttachment => ({
  systemId: system.id,
  systemName: system.name,
  measurements,
  door: door && { name: door.name, choice: door.choice },
});

export function FeedbackPage({ topic, systemId }: { topic: FeedbackTopic; systemId?: string }) {
  const { t } = useTranslation();
  const { terms } = useLocale();
  const project = useProject(systemId);
  const [attached, setAttached] = useState(true);
  const attachment = project && attached ? attachmentOf(project) : null;
  const { control, setFocus, sending, unsent, send } = useFeedbackForm(topic, attachment);
  const { field: chosen } = useController({ control, name: 'topic' });
  const typing = { control, editable: !sending };
  return (
    <Page
      title={t('feedback.title')}
      footer={<ActionButton label={t('feedback.send')} busy={sending} onPress={send} />}
    >
      {project && attached && <AttachmentCard project={project} onRemove={() => setAttached(false)} />}
      {project && !attached && (
        <ActionButton
          compact
          look="soft"
          icon="attach"
          label={t('feedback.attach', { name: project.system.name })}
          onPress={() => setAttached(true)}
        />
      )}
      <Card>
        <Select
          label={t('feedback.topic')}
          value={chosen.value}
          choices={FEEDBACK_TOPICS.map((value) => ({ value, label: terms.topic[value] }))}
          disabled={sending}
          onChange={chosen.onChange}
        />
        <FormField
          {...typing}
          name="name"
          label={t('feedback.name')}
          autoComplete="name"
          autoCapitalize="words"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('contact')}
        />
        <FormField
          {...typing}
          name="contact"
          label={t('feedback.contact')}
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('message')}
        />
        <FormField
          {...typing}
          multiline
          name="message"
          label={t('feedback.message')}
          placeholder={t(`feedback.prompts.${chosen.value}`)}
        />
        <PrivacyLine />
      </Card>
      <LeaveGuard active={unsent} />
    </Page>
  );
}
