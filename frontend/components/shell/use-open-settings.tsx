import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { ActionButton } from '@/components/ui/buttons';
import { Sheet } from '@/components/ui/sheet';
import { Txt } from '@/components/ui/txt';
import { logger } from '@/services/logger';

/**
 * Leads to where a refused permission can be given. A page cannot open the browser's settings, so there, and on a
 * phone whose settings will not open, `directions` is a sheet that tells the way.
 */
export function useOpenSettings(onCheckAgain: () => void) {
  const { t } = useTranslation();
  const [told, setTold] = useState(false);
  const inBrowser = Platform.OS === 'web';

  const openSettings = () => {
    if (inBrowser) return setTold(true);
    Linking.openSettings().catch((error: unknown) => {
      logger.warn('The settings did not open', error);
      setTold(true);
    });
  };
  const checkAgain = () => {
    setTold(false);
    onCheckAgain();
  };
  const directions = told && (
    <Sheet title={t('common.settings.title')} onClose={() => setTold(false)}>
      <Txt color="inkSecond">{t(inBrowser ? 'common.settings.inBrowser' : 'common.settings.onPhone')}</Txt>
      <ActionButton label={t('common.checkAgain')} onPress={checkAgain} />
    </Sheet>
  );
  return { openSettings, directions };
}
