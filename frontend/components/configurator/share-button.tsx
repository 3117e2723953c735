import { doorPath, type DoorItem } from '@doors/domain';
import { useTranslation } from 'react-i18next';
import { RoundButton } from '@/components/ui/buttons';
import { API_URL } from '@/config/api';
import { useCatalog } from '@/hooks/use-catalog';
import { useLocale } from '@/hooks/use-locale';
import { shareLink } from '@/services/device/share';
import { logger } from '@/services/logger';
import { toast } from '@/stores/toast';
import { doorLabel } from './preview';

export function ShareButton({ checkedDoor }: { checkedDoor: () => DoorItem | null }) {
  const { t } = useTranslation();
  const { language } = useLocale();
  const site = useCatalog()?.catalog.publicUrl ?? API_URL;
  const share = () => {
    const item = checkedDoor();
    if (!item) return;
    shareLink(doorLabel(item, language), site + doorPath(item.door.choice)).then(
      (how) => how === 'copied' && toast({ text: t('configurator.linkCopied'), tone: 'good' }),
      (error: unknown) => {
        logger.warn('Could not share a door', error);
        toast({ text: t('configurator.shareFailed'), tone: 'bad' });
      },
    );
  };
  return <RoundButton icon="share-outline" label={t('configurator.share')} onPress={share} />;
}
