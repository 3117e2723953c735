import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/ui/buttons';
import { Note } from '@/components/ui/note';
import { Spaced } from '@/components/ui/row-list';
import { useRefusalToast } from '@/hooks/use-refusal-toast';
import { stopEditingOrder } from '@/stores/outbox';
import { useShopper } from '@/stores/shopper';

export function BasketNotes({ locked, repriced }: { locked: boolean; repriced: boolean }) {
  const { t } = useTranslation();
  const wentThrough = useRefusalToast();
  const applies = { locked, correcting: useShopper((shopper) => shopper.correcting !== null), repriced };
  return (['locked', 'correcting', 'repriced'] as const)
    .filter((note) => applies[note])
    .map((note) => (
      <Spaced key={note}>
        <Note text={t(`basket.notes.${note}`)}>
          {note === 'correcting' && (
            <ActionButton
              look="plain"
              label={t('basket.correctLater')}
              onPress={() => void stopEditingOrder().then(wentThrough)}
            />
          )}
        </Note>
      </Spaced>
    ));
}
