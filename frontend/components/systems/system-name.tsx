import type { DoorSystem } from '@doors/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row } from '@/components/ui/row';
import { Txt } from '@/components/ui/txt';

const styles = StyleSheet.create({ line: { flexWrap: 'wrap', columnGap: 6, rowGap: 0 }, name: { flexShrink: 1 } });

/** A sample's mark stands by its name, and so covers the figures and the price beneath. */
export function SystemName({ system, kind }: { system: DoorSystem; kind: 'heading' | 'label' }) {
  const { t } = useTranslation();
  return (
    <Row style={styles.line}>
      <Txt kind={kind} style={styles.name}>
        {system.name}
      </Txt>
      {system.isSample && (
        <Txt kind="caption" color="onNotice">
          {t('common.sample')}
        </Txt>
      )}
    </Row>
  );
}
