import { startTransition, useImperativeHandle, useRef, useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { RoundButton } from './buttons';
import { InputBox } from './field';
import { Icon } from './icon';

export interface SearchHandle {
  clear(): void;
}

/** The field holds its own text, so that a keystroke renders the results and nothing else. */
export function SearchBox({ onChange, ref }: { onChange: (text: string) => void; ref?: Ref<SearchHandle> }) {
  const { t } = useTranslation();
  const input = useRef<TextInput>(null);
  const [filled, setFilled] = useState(false);
  const report = (text: string) => {
    onChange(text);
    startTransition(() => setFilled(text !== ''));
  };
  const clear = () => {
    input.current?.clear();
    report('');
  };
  useImperativeHandle(ref, () => ({ clear }));

  return (
    <InputBox
      ref={input}
      label={t('doors.search')}
      placeholder={t('doors.search')}
      onChangeText={report}
      autoCorrect={false}
      autoCapitalize="none"
      enterKeyHint="search"
      maxLength={200}
      before={<Icon name="search" size={20} color="inkFaint" />}
      after={
        filled && (
          <RoundButton
            icon="close-circle"
            color="inkFaint"
            label={t('doors.clearSearch')}
            style={{ marginRight: -12 }}
            onPress={clear}
          />
        )
      }
    />
  );
}
