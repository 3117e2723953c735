import { listedPrice, type CatalogIndex, type ListedModel } from '@doors/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ModelPicture } from '@/components/door/model-picture';
import { ROOM_ASPECT } from '@/components/door/room';
import { Press } from '@/components/ui/press';
import { RADIUS, SPACE, makeStyles } from '@/components/ui/tokens';
import { Txt } from '@/components/ui/txt';
import { useLocale } from '@/hooks/use-locale';
import { useStack } from '@/hooks/use-routing';

/** In a narrower tile, "Premium" has a line of its own. */
const ONE_LINE_WIDTH = 160;

const useStyles = makeStyles((colors) => ({
  card: { flex: 1, margin: SPACE.m / 2, overflow: 'hidden', borderRadius: RADIUS.l, backgroundColor: colors.card },
  words: { flex: 1, gap: 1, padding: SPACE.m },
  price: { marginTop: 'auto', paddingTop: 2 },
}));

export function ModelCard({ model, colorId, index, width }: ListedModel & { index: CatalogIndex; width: number }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { money } = useLocale();
  const stack = useStack();
  const price = listedPrice({ model, colorId }, index);
  const open = () => stack.navigate('DoorDetail', { modelId: model.id, ...(colorId && { color: colorId }) });
  return (
    <Press testID="model-card" style={styles.card} onPress={open}>
      <View aria-hidden>
        <ModelPicture
          model={model}
          index={index}
          colorId={colorId}
          width={width}
          height={Math.round(width / ROOM_ASPECT)}
        />
      </View>
      <View style={styles.words}>
        <Txt kind="strong" testID="model-name">
          {model.name}
        </Txt>
        <Txt kind="caption" color="inkSecond">
          {model.isPremium
            ? `${model.collection}${width < ONE_LINE_WIDTH ? '\n' : ' · '}${t('doors.premium')}`
            : model.collection}
        </Txt>
        <Txt kind="label" color="link" style={styles.price}>
          {price === null ? t('common.gone') : `${t('doors.from')} ${money(price)}`}
        </Txt>
      </View>
    </Press>
  );
}
