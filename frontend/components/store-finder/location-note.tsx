import { useTranslation } from 'react-i18next';
import { useOpenSettings } from '@/components/shell/use-open-settings';
import { ActionButton } from '@/components/ui/buttons';
import { Note } from '@/components/ui/note';
import { SPACE } from '@/components/ui/tokens';
import { Txt } from '@/components/ui/txt';
import type { usePlace } from '@/hooks/use-place';

/** Says how the stores are sorted, and offers the way to sort them by distance. */
export function LocationNote({ access, ask, place, lost, retry }: ReturnType<typeof usePlace>) {
  const { t } = useTranslation();
  const { openSettings, directions } = useOpenSettings(ask);

  if (access !== null && access !== 'granted') {
    return (
      <Note tone="accent" icon="location" text={t('stores.locationOff')}>
        <ActionButton
          compact
          label={t('stores.enable')}
          style={{ marginTop: SPACE.s }}
          onPress={access === 'askable' ? ask : openSettings}
        />
        {directions}
      </Note>
    );
  }
  if (lost && !place) {
    return (
      <Note icon="location" text={t('stores.lost')}>
        <ActionButton look="plain" label={t('common.retry')} onPress={retry} />
      </Note>
    );
  }
  return (
    <Txt kind="small" color="inkSecond" aria-live="polite">
      {t(place ? 'stores.nearestFirst' : 'stores.locating')}
    </Txt>
  );
}
