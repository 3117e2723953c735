import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { logger } from '@/services/logger';
import { toast } from '@/stores/toast';

/** Hands a URL to the system, and says so if nothing there can open it. */
export function useOpenLink() {
  const { t } = useTranslation();
  return (url: string) =>
    void Linking.openURL(url).catch((error: unknown) => {
      logger.error('A link did not open', error);
      toast({ text: t('common.linkFailed'), tone: 'bad' });
    });
}
