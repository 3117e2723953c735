import type { Measure } from '@doors/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ActionButton } from '@/components/ui/buttons';
import { LengthField } from '@/components/ui/length-field';
import { SPACE } from '@/components/ui/tokens';
import { Txt } from '@/components/ui/txt';
import type { OpeningForm } from '@/hooks/use-opening';

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.s, rowGap: SPACE.m },
  half: { flexGrow: 1, flexBasis: '45%' },
  whole: { flexBasis: '100%' },
});

export function OpeningFields({ form, measures }: { form: OpeningForm; measures: Measure[] }) {
  const { t } = useTranslation();
  const { meant, replace } = form;
  const largeText = useWindowDimensions().fontScale > 1.2;
  return (
    <>
      <Txt kind="small" color="inkSecond">
        {t('systems.fit.how')}
      </Txt>
      <View style={styles.grid}>
        {measures.map((measure) => (
          <View key={measure} style={largeText || measure === 'freeWallMm' ? styles.whole : styles.half}>
            <LengthField {...form.fieldOf(measure)} />
          </View>
        ))}
      </View>
      {meant && <ActionButton compact look="soft" label={t('systems.fit.convert')} onPress={() => replace(meant)} />}
    </>
  );
}
