import { hide } from 'expo-splash-screen';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/empty-state';

/** All that a release shows if it was bundled without the server's address. */
export function NoServer() {
  const { t } = useTranslation();
  useEffect(() => hide(), []);
  return <EmptyState icon="construct-outline" title={t('common.noServer')} hint={t('common.noServerHint')} />;
}
