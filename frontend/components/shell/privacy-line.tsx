import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '@/components/ui/buttons';
import { Txt } from '@/components/ui/txt';
import { useCatalog } from '@/hooks/use-catalog';
import { useOpenLink } from '@/hooks/use-open-link';

/** What a form's contact details are used for. */
export function PrivacyLine() {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const url = useCatalog()?.catalog.settings.privacyPolicyUrl;
  return (
    <View style={{ alignItems: 'flex-start' }}>
      <Txt kind="caption" color="inkFaint">
        {t('common.privacy')}
      </Txt>
      {url ? (
        <ActionButton look="plain" role="link" label={t('common.privacyPolicy')} onPress={() => openLink(url)} />
      ) : null}
    </View>
  );
}
