import { FEEDBACK_TOPICS, type FeedbackForm } from '@doors/domain';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PrivacyLine } from '@/components/shell/privacy-line';
import { Card } from '@/components/ui/card';
import { FormField } from '@/components/ui/form-field';
import { Select } from '@/components/ui/select';
import { useLocale } from '@/hooks/use-locale';

export function MessageFields({ form, sending }: { form: UseFormReturn<FeedbackForm>; sending: boolean }) {
  const { t } = useTranslation();
  const { terms } = useLocale();
  const { control, setFocus } = form;
  const { field: chosen } = useController({ control, name: 'topic' });
  const typing = { control, editable: !sending };
  return (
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
  );
}
