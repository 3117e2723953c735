import { basketText, basketTotal, type BasketLine } from '@doors/domain';
import { useTranslation } from 'react-i18next';
import { RoundButton } from '@/components/ui/buttons';
import { API_URL } from '@/config/api';
import { useCatalog } from '@/hooks/use-catalog';
import { useLocale } from '@/hooks/use-locale';
import { shareText } from '@/services/device/share';
import { logger } from '@/services/logger';
import { toast } from '@/stores/toast';

export function ShareBasket({ lines }: { lines: BasketLine[] }) {
  const { t } = useTranslation();
  const { language, money } = useLocale();
  const site = useCatalog()?.catalog.publicUrl ?? API_URL;
  const share = () =>
    shareText(`${basketText(lines, site, language)}\n\n${t('orders.estimate')}: ${money(basketTotal(lines))}`).then(
      (how) => how === 'copied' && toast({ text: t('basket.copied'), tone: 'good' }),
      (cause) => {
        logger.error('Could not share the basket', cause);
        toast({ text: t('basket.shareFailed'), tone: 'bad' });
      },
    );
  if (lines.length === 0) return null;
  return <RoundButton icon="share-outline" label={t('basket.share')} onPress={() => void share()} />;
}
