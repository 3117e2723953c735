import { useTranslation } from 'react-i18next';
import { toast } from '@/stores/toast';

/** Gives a function that tells the shopper if a store turned a change down, and says whether it went through. */
export function useRefusalToast() {
  const { t } = useTranslation();
  return (outcome: unknown): boolean => {
    let text: string;
    if (outcome === 'not_stored' || outcome === false) text = t('common.notStored');
    else if (outcome === 'locked' || outcome === 'full') text = t(`common.basketOutcome.${outcome}`);
    else return true;
    toast({ text, tone: 'bad' });
    return false;
  };
}
