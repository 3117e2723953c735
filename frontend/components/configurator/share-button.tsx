import { doorPath, type DoorItem } from '@doors/domain';
import { useTranslation } from 'react-i18next';
import { RoundButton } from '@/components/ui/buttons';
import { useLocale } from '@/hooks/use-locale';
import { useShare } from '@/hooks/use-share';
import { shareLink } from '@/services/device/share';
import { doorLabel } from './preview';

export function ShareButton({ checkedDoor }: { checkedDoor: () => DoorItem | null }) {
  const { t } = useTranslation();
  const { language } = useLocale();
  const share = useShare({ copied: t('configurator.linkCopied'), failed: t('configurator.shareFailed') });
  const shareDoor = () => {
    const item = checkedDoor();
    if (item) share((site) => shareLink(doorLabel(item, language), site + doorPath(item.door.choice)));
  };
  return <RoundButton icon="share-outline" label={t('configurator.share')} onPress={shareDoor} />;
}
