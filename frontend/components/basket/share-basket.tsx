import { basketText, basketTotal, type BasketLine } from '@doors/domain';
import { useTranslation } from 'react-i18next';
import { RoundButton } from '@/components/ui/buttons';
import { useLocale } from '@/hooks/use-locale';
import { useShare } from '@/hooks/use-share';
import { shareText } from '@/services/device/share';

export function ShareBasket({ lines }: { lines: BasketLine[] }) {
  const { t } = useTranslation();
  const { language, money } = useLocale();
  const share = useShare({ copied: t('basket.copied'), failed: t('basket.shareFailed') });
  if (lines.length === 0) return null;
  const total = `${t('orders.estimate')}: ${money(basketTotal(lines))}`;
  const shareBasket = () => share((site) => shareText(`${basketText(lines, site, language)}\n\n${total}`));
  return <RoundButton icon="share-outline" label={t('basket.share')} onPress={shareBasket} />;
}
