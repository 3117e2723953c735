import { API_URL } from '@/config/api';
import type { shareText } from '@/services/device/share';
import { logger } from '@/services/logger';
import { toast } from '@/stores/toast';
import { useCatalog } from './use-catalog';

/** Runs a share, whose links lead to `site`, and says so if it was only copied or has failed. */
export function useShare(words: { copied: string; failed: string }) {
  const site = useCatalog()?.catalog.publicUrl ?? API_URL;
  return (share: (site: string) => ReturnType<typeof shareText>) =>
    void share(site).then(
      (how) => how === 'copied' && toast({ text: words.copied, tone: 'good' }),
      (cause) => {
        logger.error('Could not share', cause);
        toast({ text: words.failed, tone: 'bad' });
      },
    );
}
