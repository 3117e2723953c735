import { sharedColors, type CatalogIndex, type DoorOption } from '@doors/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Picture } from '@/components/ui/picture';
import { RadioRow } from '@/components/ui/radio-row';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { RADIUS, SPACE } from '@/components/ui/tokens';
import { Txt } from '@/components/ui/txt';
import { useLocale } from '@/hooks/use-locale';
import { useRefusalToast } from '@/hooks/use-refusal-toast';
import { recolorBasket, useBasketLines } from '@/stores/basket';
import { toast } from '@/stores/toast';

const styles = StyleSheet.create({
  colors: { gap: SPACE.s },
  swatch: { width: 36, height: 36, borderRadius: RADIUS.s },
  text: { flex: 1, flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 0 },
  name: { flexShrink: 1 },
});

export function ColorSheet({ index, onClose }: { index: CatalogIndex; onClose: () => void }) {
  const { t } = useTranslation();
  const { money } = useLocale();
  const wentThrough = useRefusalToast();
  const lines = useBasketLines();
  const colors = sharedColors(lines, index);

  const choose = async ({ id, name }: DoorOption) => {
    if (!wentThrough(await recolorBasket(id, index))) return;
    onClose();
    toast({ text: t('basket.recolored', { name }), tone: 'good' });
  };
  return (
    <Sheet title={t('basket.colorForAll')} onClose={onClose}>
      <Txt kind="small" color="inkSecond">
        {t(colors.length > 0 ? 'basket.colorsHint' : 'basket.noSharedColor')}
      </Txt>
      <View role="radiogroup" aria-label={t('basket.colorForAll')} style={styles.colors}>
        {colors.map(({ color, total }) => (
          <RadioRow
            key={color.id}
            chosen={lines.every(({ item }) => !item.door || item.door.choice.colorId === color.id)}
            onPress={() => void choose(color)}
          >
            <Picture url={color.swatchUrl} style={styles.swatch} />
            <Row style={styles.text}>
              <Txt kind="strong" style={styles.name}>
                {color.name}
              </Txt>
              <Txt kind="strong" color="link">
                {money(total)}
              </Txt>
            </Row>
          </RadioRow>
        ))}
      </View>
    </Sheet>
  );
}
