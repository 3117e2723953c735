import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ModelPicture } from '@/components/door/model-picture';
import { Icon } from '@/components/ui/icon';
import { Press } from '@/components/ui/press';
import { RADIUS, SPACE, makeStyles } from '@/components/ui/tokens';
import { Txt } from '@/components/ui/txt';
import { useCatalog } from '@/hooks/use-catalog';
import { useOpenTab, useStack } from '@/hooks/use-routing';

const HEIGHT = 136;

const useStyles = makeStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    paddingRight: SPACE.m,
    overflow: 'hidden',
    borderRadius: RADIUS.l,
    backgroundColor: colors.card,
  },
  picture: { width: 110, height: HEIGHT, backgroundColor: colors.inset },
  words: { flex: 1, gap: 2, paddingVertical: SPACE.m },
}));

/** Shows the finest door in the catalog, and opens it in the configurator. */
export function LeadCard() {
  const styles = useStyles();
  const { t } = useTranslation();
  const stack = useStack();
  const openTab = useOpenTab();
  const loaded = useCatalog();
  const models = loaded?.catalog.models;
  const model = models?.find((each) => each.isPremium && each.glazed) ?? models?.[0];
  return (
    <Press
      style={styles.card}
      onPress={() => (model ? stack.navigate('Configurator', { modelId: model.id }) : openTab('Doors'))}
    >
      <View style={styles.picture}>
        {loaded && model && <ModelPicture model={model} index={loaded.index} height={HEIGHT} />}
      </View>
      <View style={styles.words}>
        <Txt kind="heading">{t('home.lead')}</Txt>
        <Txt kind="small" color="inkSecond">
          {t('home.leadHint')}
        </Txt>
      </View>
      <Icon name="chevron-forward" size={20} color="inkSecond" />
    </Press>
  );
}
