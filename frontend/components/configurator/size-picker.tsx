import {
  CUSTOM_HEIGHT,
  CUSTOM_WIDTH,
  customSizeSurcharge,
  formatSize,
  isStandardSize,
  nearestCustomSize,
  sameSize,
  sizesInOrder,
  takesCustomSize,
  type Size,
} from '@doors/domain';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Block } from '@/components/ui/bare';
import { ActionButton } from '@/components/ui/buttons';
import { Chip } from '@/components/ui/chip';
import { LengthField } from '@/components/ui/length-field';
import { Note, Row } from '@/components/ui/surfaces';
import { SPACE } from '@/components/ui/tokens';
import { Txt } from '@/components/ui/txt';
import { typedSizeFaults, useDrafted, type DoorDraft } from '@/hooks/use-door-draft';
import { useWords } from '@/hooks/use-words';
import { ChoiceTitle } from './choice-title';
import { OpeningSheet } from './opening-sheet';

const sheet = StyleSheet.create({
  picker: { gap: SPACE.s },
  chips: { flexWrap: 'wrap' },
  fields: { alignItems: 'flex-start' },
  half: { flex: 1 },
  link: { alignSelf: 'flex-start' },
});

const SIDES = [
  { side: 'widthMm', label: 'configurator.width', span: CUSTOM_WIDTH },
  { side: 'heightMm', label: 'configurator.height', span: CUSTOM_HEIGHT },
] as const;

interface SizePickerProps {
  draft: DoorDraft;
  onChoose: (size: Size, isCustomSize: boolean) => void;
}

export function SizePicker({ draft, onChoose }: SizePickerProps) {
  const { model } = draft;
  const widthMm = useDrafted(draft, ({ item }) => item.door.choice.widthMm);
  const heightMm = useDrafted(draft, ({ item }) => item.door.choice.heightMm);
  const typed = useDrafted(draft, (state) => state.typed);
  const { t, language, money, fault } = useWords();
  const [measuring, setMeasuring] = useState(false);
  const size = { widthMm, heightMm };
  const faults = typed ? typedSizeFaults(typed) : {};
  const price = money(customSizeSurcharge(model));
  const couldBeStandard = !faults.widthMm && !faults.heightMm && isStandardSize(model, size);

  return (
    <Block style={sheet.picker}>
      <ChoiceTitle
        title={t('configurator.size')}
        chosen={typed ? t('configurator.customSize') : formatSize(size, language)}
      />
      <Row role="radiogroup" aria-label={t('configurator.size')} style={sheet.chips}>
        {sizesInOrder(model).map((standard, at) => (
          <Chip
            key={at}
            label={`${standard.widthMm} × ${standard.heightMm}`}
            chosen={!typed && sameSize(standard, size)}
            onPress={() => onChoose(standard, false)}
          />
        ))}
        {takesCustomSize(model) && (
          <Chip
            label={t('configurator.customSize')}
            chosen={typed !== null}
            onPress={() => onChoose(nearestCustomSize(size), true)}
          />
        )}
      </Row>
      {typed && (
        <>
          <Row style={sheet.fields}>
            {SIDES.map(({ side, label, span }) => (
              <Block key={side} style={sheet.half}>
                <LengthField
                  label={t(label)}
                  value={typed[side]}
                  smallestMm={span.min}
                  hint={t('configurator.span', { ...span })}
                  error={fault(faults[side])}
                  selectTextOnFocus
                  onChangeText={(text) => draft.typeSize({ ...typed, [side]: text })}
                />
              </Block>
            ))}
          </Row>
          {couldBeStandard ? (
            <Note tone="accent" text={t('configurator.sameAsStandard', { price })}>
              <ActionButton
                look="plain"
                icon="return-down-back"
                label={t('configurator.switchToStandard')}
                onPress={() => onChoose(size, false)}
              />
            </Note>
          ) : (
            <Txt kind="small" color="inkSecond">
              {t('configurator.surcharge', { price })}
            </Txt>
          )}
        </>
      )}
      <ActionButton
        look="plain"
        icon="resize"
        label={t('configurator.opening.title')}
        style={sheet.link}
        onPress={() => setMeasuring(true)}
      />
      {measuring && <OpeningSheet model={model} onChoose={onChoose} onClose={() => setMeasuring(false)} />}
    </Block>
  );
}
