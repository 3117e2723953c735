import { Linking } from 'react-native';
import { toast } from '@/components/ui/toast';
import { useWords } from './use-words';

/** Hands a URL to the system, and says so if nothing there can open it. */
export function useOpenLink() {
  const { t } = useWords();
  return (url: string) => void Linking.openURL(url).catch(() => toast({ text: t('common.linkFailed'), tone: 'bad' }));
}
