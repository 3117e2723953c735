import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/ui/buttons';
import { Note } from '@/components/ui/note';
import { Spaced } from '@/components/ui/row-list';
import { Txt } from '@/components/ui/txt';
import { useRefusalToast } from '@/hooks/use-refusal-toast';
import { discardMessage, useQueuedMessages } from '@/stores/outbox';

/** Feedback that has not reached the shop. A refused message shows its text, so that it can be copied and resent. */
export function QueuedMessages() {
  const { t } = useTranslation();
  const wentThrough = useRefusalToast();
  const messages = useQueuedMessages();
  const refused = messages.filter((message) => message.refused);
  const count = messages.length - refused.length;
  return (
    <>
      {count > 0 && (
        <Spaced>
          <Note icon="mail" text={t('orders.messagesWaiting', { count })} />
        </Spaced>
      )}
      {refused.map(({ id, text }) => (
        <Spaced key={id}>
          <Note tone="bad" icon="mail" text={t('orders.messageRefused')}>
            <Txt kind="small" selectable>
              {text}
            </Txt>
            <ActionButton
              look="plain"
              label={t('orders.discard')}
              onPress={() => void discardMessage(id).then(wentThrough)}
            />
          </Note>
        </Spaced>
      ))}
    </>
  );
}
