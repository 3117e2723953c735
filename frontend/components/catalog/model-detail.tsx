import {
  CUSTOM_HEIGHT,
  CUSTOM_WIDTH,
  customSizeSurcharge,
  formatSize,
  offeredOptions,
  OPTION_KINDS,
  sizesInOrder,
  takesCustomSize,
  type CatalogIndex,
  type DoorModel,
} from '@doors/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ModelPicture } from '@/components/door/model-picture';
import { ActionButton } from '@/components/ui/buttons';
import { Card } from '@/components/ui/card';
import { Gallery } from '@/components/ui/gallery';
import { Note } from '@/components/ui/note';
import { Page } from '@/components/ui/page';
import { Row } from '@/components/ui/row';
import { Tag } from '@/components/ui/tag';
import { useContentWidth } from '@/components/ui/layout';
import { RADIUS, makeStyles } from '@/components/ui/tokens';
import { Txt } from '@/components/ui/txt';
import { useLocale } from '@/hooks/use-locale';
import { useStack } from '@/hooks/use-routing';

const useStyles = makeStyles(() => ({
  drawn: { overflow: 'hidden', borderRadius: RADIUS.l },
  wrap: { flexWrap: 'wrap' },
  price: { flexWrap: 'wrap', justifyContent: 'space-between' },
  link: { alignSelf: 'flex-start' },
}));

export function ModelDetail({ model, index }: { model: DoorModel; index: CatalogIndex }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { terms, language, money } = useLocale();
  const stack = useStack();
  const width = useContentWidth();
  const footer = (
    <>
      <Row accessible style={styles.price}>
        <Txt kind="small" color="inkSecond">
          {t('doors.basePrice')}
        </Txt>
        <Txt kind="title">{money(model.basePrice)}</Txt>
      </Row>
      <ActionButton
        label={t('doors.configure')}
        onPress={() => stack.navigate('Configurator', { modelId: model.id })}
      />
    </>
  );

  return (
    <Page title={model.name} footer={footer}>
      {model.images.length > 0 ? (
        <Gallery urls={model.images} aspect={0.92} label={model.name} />
      ) : (
        <View accessible role="img" aria-label={model.name} style={styles.drawn}>
          <ModelPicture model={model} index={index} width={width} height={width} />
        </View>
      )}
      <Row style={styles.wrap}>
        {model.isPremium && <Tag icon="diamond" label={t('doors.premium')} />}
        <Tag label={model.collection} />
        <Tag label={terms.style[model.style]} />
        {model.glazed && <Tag label={t('doors.glazed')} />}
      </Row>
      {model.description !== '' && <Txt>{model.description}</Txt>}
      <Card>
        <Txt kind="heading" role="heading" aria-level={2}>
          {t('doors.sizes')}
        </Txt>
        <Row style={styles.wrap}>
          {sizesInOrder(model).map((size, at) => (
            <Tag key={at} tone="neutral" label={formatSize(size, language)} />
          ))}
        </Row>
        {takesCustomSize(model) ? (
          <Note
            tone="accent"
            icon="resize"
            text={t('doors.customSizes', {
              width: CUSTOM_WIDTH,
              height: CUSTOM_HEIGHT,
              price: money(customSizeSurcharge(model)),
            })}
          />
        ) : (
          <ActionButton
            look="plain"
            label={t('doors.needCustom')}
            style={styles.link}
            onPress={() => stack.navigate('Feedback', { topic: 'custom_project' })}
          />
        )}
      </Card>
      <Card>
        <Txt kind="heading" role="heading" aria-level={2}>
          {t('doors.options')}
        </Txt>
        {OPTION_KINDS.map((kind) => {
          const names = offeredOptions(model, kind, index).flatMap((option) => option?.name ?? []);
          return (
            names.length > 0 && (
              <View key={kind} accessible>
                <Txt kind="label">{terms.optionKind[kind]}</Txt>
                <Txt kind="small" color="inkSecond">
                  {names.join(', ')}
                </Txt>
              </View>
            )
          );
        })}
      </Card>
    </Page>
  );
}
