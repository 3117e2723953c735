import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Swatch } from '@/components/configurator/rows/swatch';
import { useSwatchWidth } from '@/components/configurator/rows/swatch-row';
import { Chip } from '@/components/ui/chip';
import { RadioRow } from '@/components/ui/radio-row';
import { Row } from '@/components/ui/row';
import { Sheet, useSheetWidth } from '@/components/ui/sheet';
import { SPACE } from '@/components/ui/tokens';
import { Txt } from '@/components/ui/txt';

const NARROWEST_SWATCH = 80;
/** More choices than this are chips, which take less room. */
const MOST_ROWS = 3;

const styles = StyleSheet.create({
  choices: { flexWrap: 'wrap', alignItems: 'flex-start' },
  rows: { gap: SPACE.s },
  name: { flex: 1 },
});

interface Choice<Value> {
  value: Value;
  swatchUrl?: string;
}

interface FilterPickerProps<Value extends string> {
  title: string;
  /** Names the choice that turns the filter off. */
  anyLabel: string;
  value: Value | null;
  labelOf?: (value: Value) => string;
  /** Worked out only when the sheet opens. */
  choices: () => Choice<Value>[];
  onPick: (value: Value | null) => void;
}

function Choices<Value extends string>({
  title,
  anyLabel,
  value: current,
  labelOf = String,
  choices,
  onPick,
}: FilterPickerProps<Value>) {
  const all: Choice<Value | null>[] = [{ value: null }, ...choices()];
  const names = all.map(({ value }) => value ?? '');
  const room = useSheetWidth() + SPACE.s;
  const columns = Math.max(1, Math.floor(room / (useSwatchWidth(names, NARROWEST_SWATCH) + SPACE.s)));
  const width = Math.floor(room / columns) - SPACE.s;
  const pictured = all.some(({ swatchUrl }) => swatchUrl);
  const labelFor = (value: Value | null) => (value === null ? anyLabel : labelOf(value));
  if (!pictured && all.length <= MOST_ROWS) {
    return (
      <View role="radiogroup" aria-label={title} style={styles.rows}>
        {all.map(({ value }) => (
          <RadioRow
            key={value ?? ''}
            aria-label={labelFor(value)}
            chosen={value === current}
            onPress={() => onPick(value)}
          >
            <Txt kind="strong" style={styles.name}>
              {labelFor(value)}
            </Txt>
          </RadioRow>
        ))}
      </View>
    );
  }
  return (
    <Row role="radiogroup" aria-label={title} style={styles.choices}>
      {all.map(({ value, swatchUrl }) => {
        const label = labelFor(value);
        const chosen = value === current;
        const pick = () => onPick(value);
        return pictured ? (
          <Swatch
            key={value ?? ''}
            id={value}
            name={label}
            imageUrl={swatchUrl}
            width={width}
            chosen={chosen}
            onChoose={pick}
          />
        ) : (
          <Chip key={value ?? ''} label={label} chosen={chosen} onPress={pick} />
        );
      })}
    </Row>
  );
}

/** A chip that opens a sheet of choices, and then shows the chosen one. */
export function FilterPicker<Value extends string>(props: FilterPickerProps<Value>) {
  const { title, value, labelOf = String, onPick } = props;
  const [open, setOpen] = useState(false);
  const pick = (picked: Value | null) => {
    setOpen(false);
    onPick(picked);
  };
  return (
    <>
      <Chip
        role="button"
        icon="chevron-down"
        label={value === null ? title : labelOf(value)}
        aria-label={value === null ? title : `${title}: ${labelOf(value)}`}
        chosen={value !== null}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          <Choices {...props} onPick={pick} />
        </Sheet>
      )}
    </>
  );
}
