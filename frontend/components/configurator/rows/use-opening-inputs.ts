import { OPENING_SIDES, readOpeningSide, SMALLEST_OPENING, type OpeningSide } from '@doors/domain';
import { useEffect, useRef, useState } from 'react';
import type { TextInput, TextInputKeyPressEvent } from 'react-native';
import { useDrafted, type DoorDraft } from '@/hooks/use-door-draft';

const TYPING_PAUSE_MS = 1200;

/** No further digit could make it a measure of a doorway. */
const isComplete = (side: OpeningSide, text: string) => (readOpeningSide(side, text).mm ?? 0) >= SMALLEST_OPENING[side];

/** The props of the opening's three inputs, which pass the cursor on as each figure is complete. */
export function useOpeningInputs(draft: DoorDraft, onType: () => void) {
  const typed = useDrafted(draft, (state) => state.typedOpening);
  const inputs = useRef<Partial<Record<OpeningSide, TextInput | null>>>({});
  /** Where the cursor went by itself. A Tab, Next or "mm" typed there from habit belongs to the field before. */
  const movedTo = useRef<OpeningSide>(null);
  const [editing, setEditing] = useState<OpeningSide | null>(null);
  useEffect(() => {
    if (!editing) return;
    const pause = setTimeout(() => setEditing(null), TYPING_PAUSE_MS);
    return () => clearTimeout(pause);
  }, [typed, editing]);

  const inputProps = (side: OpeningSide) => {
    const next = OPENING_SIDES[OPENING_SIDES.indexOf(side) + 1];
    const staysOnce = () => {
      const stays = movedTo.current === side;
      movedTo.current = null;
      return stays;
    };
    return {
      ref: (input: TextInput | null) => void (inputs.current[side] = input),
      value: typed[side],
      enterKeyHint: next ? ('next' as const) : ('done' as const),
      blurOnSubmit: false,
      onChangeText: (text: string) => {
        if (movedTo.current === side && /^\D$/.test(text)) return;
        movedTo.current = null;
        setEditing(side);
        draft.typeOpening(side, text);
        onType();
        if (!next || typed[next] !== '' || !isComplete(side, text)) return;
        inputs.current[next]?.focus();
        movedTo.current = next;
      },
      onKeyPress: (event: TextInputKeyPressEvent) => {
        if (event.nativeEvent.key === 'Shift') staysOnce();
        if (event.nativeEvent.key === 'Tab' && staysOnce()) event.preventDefault();
      },
      onSubmitEditing: () => {
        if (staysOnce()) return;
        if (next) inputs.current[next]?.focus();
        else inputs.current[side]?.blur();
      },
      onBlur: () => setEditing(null),
    };
  };

  // The 8 and the 89 on the way to 890 get no verdict.
  return { typed, inputProps, unfinished: editing && !isComplete(editing, typed[editing]) ? editing : null };
}
