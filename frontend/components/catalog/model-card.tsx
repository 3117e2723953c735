import { fromPrice, type CatalogIndex, type DoorModel } from '@doors/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ModelPicture } from '@/components/door/model-picture';
import { Press } from '@/components/ui/press';
import { RADIUS, SPACE, makeStyles } from '@/components/ui/tokens';
import { Txt } from '@/components/ui/txt';
import { useLocale } from '@/hooks/use-locale';

const useStyles = makeStyles((colors) => ({
  card: { flex: 1, margin: SPACE.m / 2, overflow: 'hidden', borderRadius: RADIUS.l, backgroundColor: colors.card },
  words: { flex: 1, gap: 1, padding: SPACE.m },
  price: { marginTop: 'auto', paddingTop: 2 },
}));

interface ModelCardProps {
  model: DoorModel;
  index: CatalogIndex;
  pictureHeight: number;
  onOpen: (modelId: string) => void;
}

export function ModelCard({ model, index, pictureHeight, onOpen }: ModelCardProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { money } = useLocale();
  const price = fromPrice(model, index);
  return (
    <Press testID="model-card" style={styles.card} onPress={() => onOpen(model.id)}>
      <ModelPicture model={model} index={index} width={pictureHeight / 1.18} height={pictureHeight} />
      <View style={styles.words}>
        <Txt kind="strong">{model.name}</Txt>
        <Txt kind="caption" color="inkSecond">
          {model.isPremium ? `${model.collection} · ${t('doors.premium')}` : model.collection}
        </Txt>
        <Txt kind="label" color="link" style={styles.price}>
          {price === null ? t('common.gone') : `${t('doors.from')} ${money(price)}`}
        </Txt>
      </View>
    </Press>
  );
}
