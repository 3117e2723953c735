import { useEffect, useRef, useState } from 'react';
import { Keyboard, StatusBar, StyleSheet, View, type ViewStyle } from 'react-native';
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown';
import { enterDialog, rememberFocus } from '@/services/device/dialog-focus';
import { haptics } from '@/services/device/haptics';
import { Captioned, useFieldStyles, type Captions } from './field';
import { Icon } from './icon';
import { Press } from './press';
import { DOUBLE_TAP_MS, isShieldUp, shieldLastTap } from './tap-shield';
import { RADIUS, SPACE, makeStyles, usePalette } from './tokens';
import { Txt } from './txt';

const useStyles = makeStyles((colors) => ({
  grow: { flex: 1, paddingVertical: SPACE.m },
  list: {
    overflow: 'hidden',
    borderRadius: RADIUS.m,
    borderColor: colors.inkFaint,
    backgroundColor: colors.card,
    boxShadow: `0 8px 24px -6px ${colors.scrim}`,
  },
  item: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s, minHeight: 48, paddingHorizontal: 14 },
}));

// The library's own trigger takes no role, so it only anchors the list, out of reach of touch and of the Tab key.
const ANCHOR = [
  StyleSheet.absoluteFill,
  { marginHorizontal: -2, opacity: 0, pointerEvents: 'none', visibility: 'hidden' } as ViewStyle,
];

interface SelectProps<Value> extends Captions {
  value: Value;
  choices: { value: Value; label: string }[];
  onChange: (value: Value) => void;
  disabled?: boolean;
}

/** A drop-down picker. Its button is named "Label: chosen value", and its entries are radios. */
export function Select<Value extends string>({ value, choices, onChange, disabled, ...captions }: SelectProps<Value>) {
  const fieldStyles = useFieldStyles();
  const styles = useStyles();
  const colors = usePalette();
  const list = useRef<IDropdownRef>(null);
  // The library is mounted by the first tap, so that a form does not wait for its code.
  const [openings, setOpenings] = useState(0);
  useEffect(() => list.current?.open(), [openings]);
  const shown = choices.find((choice) => choice.value === value)?.label ?? '';
  // The library adds Android's status bar to what it measures, which in an edge-to-edge window counts it twice.
  const statusBar = StatusBar.currentHeight ?? 0;
  const restoreFocus = useRef<() => void>(null);
  // The library's backdrop can hold no `TapShield`, so a tap that would undo the one before it is caught here.
  const toggledAt = useRef(0);
  const undoesLastTap = () => isShieldUp() && Date.now() - toggledAt.current < DOUBLE_TAP_MS;
  const open = () => {
    if (undoesLastTap()) return;
    toggledAt.current = Date.now();
    restoreFocus.current = rememberFocus();
    Keyboard.dismiss();
    setOpenings(openings + 1);
  };
  const closed = () => {
    if (undoesLastTap()) return list.current?.open();
    toggledAt.current = Date.now();
    restoreFocus.current?.();
  };
  const choose = (choice: { value: Value }) => {
    haptics.choice();
    shieldLastTap();
    toggledAt.current = 0;
    list.current?.close();
    onChange(choice.value);
  };
  return (
    <Captioned {...captions}>
      <View>
        <View aria-hidden testID="select-anchor" style={[ANCHOR, { top: -statusBar, bottom: statusBar }]}>
          {openings > 0 && (
            <Dropdown
              ref={list}
              accessibilityLabel={captions.label}
              flatListProps={{ role: 'radiogroup', accessibilityLabel: captions.label }}
              style={StyleSheet.absoluteFill}
              containerStyle={StyleSheet.flatten(styles.list)}
              activeColor={colors.wash}
              autoScroll={false}
              inverted={false}
              data={choices}
              labelField="label"
              valueField="value"
              value={value}
              onChange={choose}
              onBlur={closed}
              renderItem={(choice: (typeof choices)[number], chosen) => (
                <View ref={(entry) => enterDialog(entry, captions.label)}>
                  <Press role="radio" aria-checked={Boolean(chosen)} style={styles.item} onPress={() => choose(choice)}>
                    <Txt style={styles.grow}>{choice.label}</Txt>
                    {chosen && <Icon name="checkmark" size={20} color="onWash" />}
                  </Press>
                </View>
              )}
            />
          )}
        </View>
        <Press
          aria-label={`${captions.label}: ${shown}`}
          disabled={disabled}
          style={[fieldStyles.box, captions.error ? fieldStyles.wrong : null]}
          onPress={open}
        >
          <Txt style={styles.grow}>{shown}</Txt>
          <Icon name="chevron-down" size={18} color="inkFaint" />
        </Press>
      </View>
    </Captioned>
  );
}
