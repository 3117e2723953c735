import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRefusalToast } from '@/hooks/use-refusal-toast';
import { useStack } from '@/hooks/use-routing';
import { updateShopper, useShopper, useShopperStore } from '@/stores/shopper';
import { ActionButton } from './buttons';
import { Note } from './note';
import { Row } from './row';
import { Spaced } from './row-list';
import { SPACE } from './tokens';

const styles = StyleSheet.create({ actions: { flexWrap: 'wrap', columnGap: SPACE.xl, rowGap: 0 } });

const dismiss = () => updateShopper((shopper) => ({ ...shopper, damaged: [] }));

/** Says what could not be read on this device. A notice of damage outlasts restarts, until it is dismissed. */
export function StorageNotice() {
  const { t } = useTranslation();
  const stack = useStack();
  const wentThrough = useRefusalToast();
  const unreadable = useShopperStore((store) => store.health === 'unreadable');
  const damaged = useShopper((shopper) => shopper.damaged);
  if (!unreadable && damaged.length === 0) return null;

  const losses = [t('basket.storage.damaged'), ...damaged.map((part) => t(`basket.storage.lost.${part}`))].join(' ');
  return (
    <Spaced>
      <Note tone="bad" icon="alert-circle" text={unreadable ? t('basket.storage.unreadable') : losses}>
        {!unreadable && (
          <Row style={styles.actions}>
            <ActionButton
              look="plain"
              label={t('basket.storage.dismiss')}
              onPress={() => void dismiss().then(wentThrough)}
            />
            <ActionButton
              look="plain"
              label={t('orders.contactUs')}
              onPress={() => stack.navigate('Feedback', { topic: 'question' })}
            />
          </Row>
        )}
      </Note>
    </Spaced>
  );
}
