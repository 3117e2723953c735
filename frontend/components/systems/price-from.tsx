import type { DoorSystem } from '@doors/domain';
import { useTranslation } from 'react-i18next';
import { Txt } from '@/components/ui/txt';
import { useLocale } from '@/hooks/use-locale';
import { useFigures } from './use-figures';

export function PriceFrom({ system: { priceFrom, isSample }, large }: { system: DoorSystem; large?: boolean }) {
  const { t } = useTranslation();
  const { money } = useLocale();
  const { words } = useFigures();
  if (priceFrom === null) return null;
  const text = t('systems.plusDoor');
  return (
    <Txt kind={large ? 'title' : 'label'} color={large ? 'link' : 'ink'}>
      {`${words.from}\u00a0${money(priceFrom)} `}
      <Txt kind={large ? 'small' : 'caption'} color="inkSecond">
        {isSample && large ? t('systems.asSample', { text }) : text}
      </Txt>
    </Txt>
  );
}
