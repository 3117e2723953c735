import { doorParams } from '@doors/domain';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, RoundButton } from '@/components/ui/buttons';
import { Card } from '@/components/ui/card';
import { useCardStyles } from '@/components/ui/card-styles';
import { ItemRow, ItemPrice } from '@/components/ui/item-row';
import { Row } from '@/components/ui/row';
import { useAddToOrder } from '@/hooks/use-add-to-order';
import { useReviewedItem } from '@/hooks/use-reviewed';
import { useStack } from '@/hooks/use-routing';
import type { SavedDesign } from '@/stores/designs';
import { SwipeToDelete } from './swipe-to-delete';

export interface DesignQuestion {
  ask: 'rename' | 'delete';
  design: SavedDesign;
}

export function DesignCard({ design, onAsk }: { design: SavedDesign; onAsk: (question: DesignQuestion) => void }) {
  const styles = useCardStyles();
  const stack = useStack();
  const { t } = useTranslation();
  const addToOrder = useAddToOrder();
  const reviewed = useReviewedItem(design.item);
  const { item, fault } = reviewed;
  const gone = fault === 'model_removed';

  const swiping = useRef(false);
  const reopen = () => {
    if (!swiping.current) stack.navigate('Configurator', { ...doorParams(design), designId: design.id });
  };
  const add = () => {
    if (!swiping.current) void addToOrder(item, 1);
  };
  const askToDelete = () => onAsk({ ask: 'delete', design });

  return (
    <SwipeToDelete onAsk={askToDelete} onSwiping={(now) => (swiping.current = now)}>
      <Card testID="design" style={styles.card}>
        <ItemRow
          item={item}
          title={design.name}
          faded={Boolean(fault)}
          open={gone ? undefined : { hint: t('basket.editHint'), onPress: reopen }}
        >
          <ItemPrice reviewed={reviewed} />
        </ItemRow>
        <Row style={styles.controls}>
          <ActionButton
            compact
            look="soft"
            label={fault && !gone ? t('basket.mend') : t('common.addToOrder')}
            disabled={gone}
            style={styles.grow}
            onPress={fault ? reopen : add}
          />
          <RoundButton
            icon="create-outline"
            color="inkSecond"
            label={t('saved.renameNamed', { name: design.name })}
            style={styles.tool}
            onPress={() => onAsk({ ask: 'rename', design })}
          />
          <RoundButton
            icon="trash-outline"
            color="inkSecond"
            label={t('saved.deleteNamed', { name: design.name })}
            style={styles.tool}
            onPress={askToDelete}
          />
        </Row>
      </Card>
    </SwipeToDelete>
  );
}
