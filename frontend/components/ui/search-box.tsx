import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RoundButton } from './buttons';
import { InputBox } from './field';
import { Icon } from './icon';
import { SPACE } from './tokens';

export function SearchBox({ onChange }: { onChange: (text: string) => void }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const change = (next: string) => {
    setText(next);
    onChange(next);
  };

  return (
    <InputBox
      label={t('doors.search')}
      placeholder={t('doors.search')}
      value={text}
      onChangeText={change}
      autoCorrect={false}
      autoCapitalize="none"
      enterKeyHint="search"
      maxLength={200}
      before={<Icon name="search" size={20} color="inkFaint" />}
      after={
        text !== '' && (
          <RoundButton
            icon="close-circle"
            color="inkFaint"
            label={t('doors.clearSearch')}
            style={{ marginRight: -SPACE.m }}
            onPress={() => change('')}
          />
        )
      }
    />
  );
}
