import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { Row } from './row';
import { FONTS, RADIUS, SPACE, makeStyles, usePalette } from './tokens';
import { Txt } from './txt';

export const useFieldStyles = makeStyles((colors) => ({
  field: { gap: SPACE.xs },
  box: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 14,
    borderRadius: RADIUS.m,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.link, boxShadow: `0 0 0 1px ${colors.link}` },
  wrong: { borderColor: colors.bad },
  focusedWrong: { boxShadow: `0 0 0 1px ${colors.bad}` },
  input: {
    flex: 1,
    minWidth: 0,
    paddingVertical: SPACE.m,
    paddingHorizontal: 0,
    fontFamily: FONTS.regular,
    fontSize: 16,
    color: colors.ink,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  tall: { minHeight: 104, textAlignVertical: 'top' },
}));

export interface Captions {
  label: string;
  error?: string;
  hint?: string;
}

/** A control with its label above and its error, or else its hint, below. */
export function Captioned({ label, error, hint, children }: Captions & { children: ReactNode }) {
  const below = error ?? hint;
  return (
    <View style={useFieldStyles().field}>
      <Txt kind="small" color="inkSecond">
        {label}
      </Txt>
      {children}
      {below ? (
        <Txt kind="caption" color={error ? 'bad' : 'inkFaint'} role={error ? 'alert' : undefined} aria-live="polite">
          {below}
        </Txt>
      ) : null}
    </View>
  );
}

export interface InputBoxProps extends TextInputProps {
  label: string;
  wrong?: boolean;
  before?: ReactNode;
  after?: ReactNode;
  ref?: Ref<TextInput>;
}

export function InputBox({ label, wrong, before, after, onFocus, onBlur, ...input }: InputBoxProps) {
  const styles = useFieldStyles();
  const colors = usePalette();
  const [focused, setFocused] = useState(false);
  return (
    <Row
      style={[styles.box, focused && styles.focused, wrong && styles.wrong, focused && wrong && styles.focusedWrong]}
    >
      {before}
      <TextInput
        aria-label={label}
        aria-invalid={wrong}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.inkFaint}
        {...input}
        style={[styles.input, input.multiline && styles.tall]}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
      />
      {after}
    </Row>
  );
}

export type FieldProps = Captions & InputBoxProps;

export const Field = ({ error, hint, ...input }: FieldProps) => (
  <Captioned label={input.label} error={error} hint={hint}>
    <InputBox wrong={Boolean(error)} {...input} />
  </Captioned>
);
