import { formatSize, nearestCustomSize, sameSize, sizesInOrder, takesCustomSize, type Size } from '@doors/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/ui/chip';
import { Row } from '@/components/ui/row';
import { SPACE } from '@/components/ui/tokens';
import { useDraftedSize, type DoorDraft } from '@/hooks/use-door-draft';
import { useLocale } from '@/hooks/use-locale';
import { ChoiceTitle } from './choice-title';

const styles = StyleSheet.create({ picker: { gap: SPACE.s }, chips: { flexWrap: 'wrap' } });

interface SizePickerProps {
  draft: DoorDraft;
  onChoose: (size: Size, isCustomSize: boolean) => void;
}

export function SizePicker({ draft, onChoose }: SizePickerProps) {
  const { size, typed } = useDraftedSize(draft);
  const { t } = useTranslation();
  const { language } = useLocale();
  return (
    <View style={styles.picker}>
      <ChoiceTitle
        title={t('configurator.size')}
        chosen={typed ? t('configurator.customSize') : formatSize(size, language)}
      />
      <Row role="radiogroup" aria-label={t('configurator.size')} style={styles.chips}>
        {sizesInOrder(draft.model).map((standard, at) => (
          <Chip
            key={at}
            label={`${standard.widthMm} × ${standard.heightMm}`}
            chosen={!typed && sameSize(standard, size)}
            onPress={() => onChoose(standard, false)}
          />
        ))}
        {takesCustomSize(draft.model) && (
          <Chip
            label={t('configurator.customSize')}
            chosen={typed !== null}
            onPress={() => onChoose(nearestCustomSize(size), true)}
          />
        )}
      </Row>
    </View>
  );
}
