import { useContext, useEffect, useRef, useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useAnnouncement } from '@/hooks/use-announcement';
import { hideGoodNews } from '@/stores/toast';
import { KeepInViewContext } from './form-scroll-view';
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
export function Captioned({ label, error, hint, children, ref }: Captions & { children: ReactNode; ref?: Ref<View> }) {
  const styles = useFieldStyles();
  const below = error ?? hint;
  useAnnouncement(error && `${label}: ${error}`);
  useEffect(() => {
    if (error) hideGoodNews();
  }, [error]);
  return (
    <View ref={ref} collapsable={false} style={styles.field}>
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

type FocusProps = Pick<TextInputProps, 'onFocus' | 'onBlur'>;

function useFocused({ onFocus, onBlur }: FocusProps): [boolean, FocusProps] {
  const [focused, setFocused] = useState(false);
  return [
    focused,
    {
      onFocus(event) {
        setFocused(true);
        onFocus?.(event);
      },
      onBlur(event) {
        setFocused(false);
        onBlur?.(event);
      },
    },
  ];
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
  const [focused, focusProps] = useFocused({ onFocus, onBlur });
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
        // iOS scrolls the page to the caret only if the field does not scroll itself.
        scrollEnabled={!input.multiline}
        onChange={hideGoodNews}
        {...input}
        style={[styles.input, input.multiline && styles.tall]}
        {...focusProps}
      />
      {after}
    </Row>
  );
}

export interface FieldProps extends Captions, InputBoxProps {
  /** When it changes, a focused field is brought into view again. */
  submitCount?: number;
}

export function Field({ error, hint, submitCount, onFocus, onBlur, ...input }: FieldProps) {
  const keepInView = useContext(KeepInViewContext);
  const whole = useRef<View>(null);
  const [focused, focusProps] = useFocused({ onFocus, onBlur });
  useEffect(
    () => (focused && whole.current ? keepInView?.(whole.current) : undefined),
    [focused, error, submitCount, keepInView],
  );
  return (
    <Captioned ref={whole} label={input.label} error={error} hint={hint}>
      <InputBox wrong={Boolean(error)} {...input} {...focusProps} />
    </Captioned>
  );
}
