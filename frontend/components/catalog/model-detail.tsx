import { fromPrice, offeredOptions, priceDoor, reconcileDoor, type CatalogIndex, type DoorModel } from '@doors/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ChoiceGroup } from '@/components/configurator/rows/choice-group';
import { SwatchRow } from '@/components/configurator/rows/swatch-row';
import { PriceParts } from '@/components/door/price-parts';
import { ActionButton } from '@/components/ui/buttons';
import { Card, Divider } from '@/components/ui/card';
import { Fact } from '@/components/ui/fact';
import { useIsWide, useIsWideAndLow } from '@/components/ui/layout';
import { Page } from '@/components/ui/page';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { SPACE } from '@/components/ui/tokens';
import { Txt } from '@/components/ui/txt';
import { useLocale } from '@/hooks/use-locale';
import { useProjectLinks } from '@/hooks/use-project-links';
import { useStack } from '@/hooks/use-routing';
import { ModelOptions, ModelSizes, ModelTags } from './model-facts';
import { ModelGallery } from './model-gallery';

const styles = StyleSheet.create({
  footer: { flexWrap: 'wrap' },
  pane: { gap: SPACE.m },
  prices: { flexGrow: 1, flexShrink: 1 },
  configure: { flexGrow: 1, minWidth: 112 },
});

interface ModelDetailProps {
  model: DoorModel;
  index: CatalogIndex;
  /** The color to open in. */
  color?: string;
}

export function ModelDetail({ model, index, color }: ModelDetailProps) {
  const { t } = useTranslation();
  const { terms, money } = useLocale();
  const stack = useStack();
  const { askForProject } = useProjectLinks();
  const isWide = useIsWide();
  const isLow = useIsWideAndLow();
  const drawnAt = model.images.length;
  const [wantedColor, setWantedColor] = useState(color);
  const [slide, setSlide] = useState(color ? drawnAt : 0);
  const door = reconcileDoor(model, index, { colorId: wantedColor });
  if (!door) return null;

  const { colorId } = door.choice;
  const colorName = door.options.color?.name ?? '';
  const colors = offeredOptions(model, 'color', index).flatMap((option) =>
    option ? { id: option.id, name: option.name, imageUrl: option.swatchUrl, adds: option.priceDelta } : [],
  );
  const { unitPrice, parts } = priceDoor(door);
  const shown = Math.min(slide, drawnAt);
  // Nothing says which options a maker's photo shows. A sample's first picture is of its defaults.
  const isPictured = shown === drawnAt || (model.isSample && shown === 0 && colorId === model.colorIds[0]);
  const isTicked = isPictured || wantedColor !== undefined;
  const priceLabel = isPictured ? t('doors.asPictured') : t('doors.inColor', { color: colorName });
  const chooseColor = (id: string | null) => {
    setWantedColor(id ?? undefined);
    setSlide(drawnAt);
  };
  const configure = () => stack.navigate('Configurator', { modelId: model.id, ...(wantedColor && { color: colorId }) });

  const gallery = <ModelGallery model={model} index={index} colorId={colorId} shown={shown} onShow={setSlide} />;
  const about = (
    <Card>
      <ModelTags model={model} />
      {model.description !== '' && <Txt>{model.description}</Txt>}
    </Card>
  );
  // An upright tablet has room beneath the picture.
  const isAboutBeside = isWide && !isLow;
  const leftPane = isWide && (
    <ScrollView tabIndex={0} showsVerticalScrollIndicator={false} contentContainerStyle={styles.pane}>
      {gallery}
      {isAboutBeside && about}
    </ScrollView>
  );
  const footer = (
    <Row style={styles.footer}>
      <View accessible aria-live="polite" testID="model-prices" style={styles.prices}>
        <Txt kind="title">{`${t('doors.from')} ${money(fromPrice(model, index) ?? unitPrice)}`}</Txt>
        <Txt kind="caption" color="inkSecond">{`${priceLabel}: ${money(unitPrice)}`}</Txt>
      </View>
      <ActionButton label={t('doors.configure')} style={styles.configure} onPress={configure} />
    </Row>
  );

  return (
    <Page title={model.name} footer={footer} leftPane={leftPane}>
      {!isWide && gallery}
      <ChoiceGroup title={terms.optionKind.color} detail={isTicked ? colorName : ''}>
        <SwatchRow
          label={terms.optionKind.color}
          entries={colors}
          swatchWidth={74}
          chosenId={isTicked ? colorId : null}
          onChoose={chooseColor}
        />
      </ChoiceGroup>
      {!isAboutBeside && about}
      <Section title={t('doors.price')}>
        <PriceParts parts={parts} />
        <Divider />
        <Fact strong label={priceLabel} value={money(unitPrice)} />
      </Section>
      <ModelSizes model={model} onAskForOther={() => askForProject(door.choice)} />
      <ModelOptions model={model} index={index} />
    </Page>
  );
}
