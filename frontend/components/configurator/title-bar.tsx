import type { DoorItem, DoorModel } from '@doors/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RoundButton } from '@/components/ui/buttons';
import { Icon } from '@/components/ui/icon';
import { Press } from '@/components/ui/press';
import { Row } from '@/components/ui/row';
import { GUTTER, SPACE, TARGET } from '@/components/ui/tokens';
import { Txt } from '@/components/ui/txt';
import type { DoorDraft } from '@/hooks/use-door-draft';
import { useStack } from '@/hooks/use-routing';
import { ModelSheet } from './model-sheet';
import { ShareButton } from './share-button';

const styles = StyleSheet.create({
  bar: { paddingHorizontal: GUTTER, paddingVertical: SPACE.s },
  model: { flex: 1, minHeight: TARGET, alignItems: 'center', justifyContent: 'center' },
  change: { gap: 2 },
});

interface TitleBarProps {
  draft: DoorDraft;
  checkedDoor: () => DoorItem | null;
  onModel: (model: DoorModel) => void;
}

/** The model's name is the way to another model. */
export function TitleBar({ draft, checkedDoor, onModel }: TitleBarProps) {
  const { t } = useTranslation();
  const stack = useStack();
  const [picking, setPicking] = useState(false);
  return (
    <Row style={styles.bar}>
      <RoundButton icon="chevron-back" label={t('common.back')} onPress={() => stack.goBack()} />
      <Press style={styles.model} onPress={() => setPicking(true)}>
        <Txt role="heading" kind="heading" center numberOfLines={2} maxFontSizeMultiplier={1.4}>
          {draft.model.name}
        </Txt>
        <Row style={styles.change}>
          <Txt kind="tag" color="link" maxFontSizeMultiplier={1.4}>
            {t('configurator.model.change')}
          </Txt>
          <Icon name="chevron-down" size={14} color="link" />
        </Row>
      </Press>
      <ShareButton checkedDoor={checkedDoor} />
      {picking && <ModelSheet draft={draft} onPick={onModel} onClose={() => setPicking(false)} />}
    </Row>
  );
}
