import { CUSTOM_HEIGHT, CUSTOM_WIDTH, customSizeFaults, customSizeSurcharge, isStandardSize } from '@doors/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/ui/buttons';
import { LengthField } from '@/components/ui/length-field';
import { Note } from '@/components/ui/note';
import { Row } from '@/components/ui/row';
import { SPACE } from '@/components/ui/tokens';
import { Txt } from '@/components/ui/txt';
import { useDrafted, type DoorDraft } from '@/hooks/use-door-draft';
import { useLocale } from '@/hooks/use-locale';
import { readTypedSize } from '@/stores/door-draft-state';

const styles = StyleSheet.create({
  custom: { gap: SPACE.s, paddingTop: SPACE.s },
  fields: { alignItems: 'flex-start' },
  half: { flex: 1 },
});

const SIDES = [
  { side: 'widthMm', label: 'configurator.width', span: CUSTOM_WIDTH },
  { side: 'heightMm', label: 'configurator.height', span: CUSTOM_HEIGHT },
] as const;

/** The width and height of a made-to-measure door, and what that adds. Nothing for a standard one. */
export function CustomSize({ draft, onType }: { draft: DoorDraft; onType: () => void }) {
  const typed = useDrafted(draft, (state) => state.typedSize);
  const leaves = useDrafted(draft, ({ choice }) => choice.leaves);
  const { t } = useTranslation();
  const { money, fault } = useLocale();
  if (!typed) return null;
  const size = readTypedSize(typed);
  const faults = customSizeFaults(size);
  const price = money(customSizeSurcharge(draft.model) * leaves);
  const couldBeStandard = !faults.widthMm && !faults.heightMm && isStandardSize(draft.model, size);

  return (
    <View style={styles.custom}>
      <Row style={styles.fields}>
        {SIDES.map(({ side, label, span }) => (
          <View key={side} style={styles.half}>
            <LengthField
              label={t(label)}
              value={typed[side]}
              smallestMm={span.min}
              hint={t('configurator.span', { ...span })}
              error={fault(faults[side])}
              selectTextOnFocus
              onChangeText={(text) => {
                draft.typeSize({ ...typed, [side]: text });
                onType();
              }}
            />
          </View>
        ))}
      </Row>
      {couldBeStandard ? (
        <Note tone="accent" text={t('configurator.sameAsStandard', { price })}>
          <ActionButton
            look="plain"
            icon="return-down-back"
            label={t('configurator.switchToStandard')}
            onPress={() => draft.chooseSize({ isCustomSize: false })}
          />
        </Note>
      ) : (
        <Txt kind="small" color="inkSecond">
          {t('configurator.surcharge', { price })}
        </Txt>
      )}
    </View>
  );
}
