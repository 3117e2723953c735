import {
  CUSTOM_HEIGHT,
  CUSTOM_WIDTH,
  customSizeSurcharge,
  formatSize,
  offeredOptions,
  sizesInOrder,
  takesCustomSize,
  type CatalogIndex,
  type DoorModel,
} from '@doors/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/ui/buttons';
import { Note } from '@/components/ui/note';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { Tag } from '@/components/ui/tag';
import { Txt } from '@/components/ui/txt';
import { useLocale } from '@/hooks/use-locale';

const styles = StyleSheet.create({ wrap: { flexWrap: 'wrap' }, link: { alignSelf: 'flex-start' } });

export function ModelTags({ model }: { model: DoorModel }) {
  const { t } = useTranslation();
  const { terms } = useLocale();
  return (
    <Row style={styles.wrap}>
      {model.isPremium && <Tag icon="diamond" label={t('doors.premium')} />}
      <Tag label={model.collection} />
      <Tag label={terms.style[model.style]} />
      {model.glazed && <Tag label={t('doors.glazed')} />}
      {model.article ? <Tag label={t('doors.article', { article: model.article })} /> : null}
    </Row>
  );
}

export function ModelSizes({ model, onAskForOther }: { model: DoorModel; onAskForOther: () => void }) {
  const { t } = useTranslation();
  const { language, money } = useLocale();
  const custom = { width: CUSTOM_WIDTH, height: CUSTOM_HEIGHT, price: money(customSizeSurcharge(model)) };
  return (
    <Section title={t('doors.sizes')}>
      <Row style={styles.wrap}>
        {sizesInOrder(model).map((size, at) => (
          <Tag key={at} tone="neutral" label={formatSize(size, language)} />
        ))}
      </Row>
      {model.allowsDouble && (
        <Txt kind="small" color="inkSecond">
          {t('doors.alsoDouble')}
        </Txt>
      )}
      {takesCustomSize(model) ? (
        <Note tone="accent" icon="resize" text={t('doors.customSizes', custom)} />
      ) : (
        <ActionButton look="plain" label={t('doors.needCustom')} style={styles.link} onPress={onAskForOther} />
      )}
    </Section>
  );
}

/** What there is to choose besides the color. */
export function ModelOptions({ model, index }: { model: DoorModel; index: CatalogIndex }) {
  const { t } = useTranslation();
  const { terms } = useLocale();
  return (
    <Section title={t('doors.options')}>
      {(['casing', 'decor', 'glass'] as const).map((kind) => {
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
    </Section>
  );
}
