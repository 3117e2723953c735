import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Swatch } from '@/components/configurator/rows/swatch';
import { useSwatchWidth } from '@/components/configurator/rows/swatch-row';
import { Chip } from '@/components/ui/chip';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';

/** Four to a row on a phone. */
const SWATCH_WIDTH = 82;

const styles = StyleSheet.create({ choices: { flexWrap: 'wrap', alignItems: 'flex-start' } });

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
  const width = useSwatchWidth(names, SWATCH_WIDTH);
  const pictured = all.some(({ swatchUrl }) => swatchUrl);
  return (
    <Row role="radiogroup" aria-label={title} style={styles.choices}>
      {all.map(({ value, swatchUrl }) => {
        const label = value === null ? anyLabel : labelOf(value);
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
