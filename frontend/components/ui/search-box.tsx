import { useDeferredValue } from 'react';
import { useWords } from '@/hooks/use-words';
import { RoundButton } from './buttons';
import { InputBox } from './field';
import { Glyph } from './glyph';

export function SearchBox({ value, onChange }: { value: string; onChange: (text: string) => void }) {
  const { t } = useWords();
  // The first letter's results are painted before the button is.
  const clearable = useDeferredValue(value !== '');
  return (
    <InputBox
      label={t('doors.search')}
      placeholder={t('doors.search')}
      value={value}
      onChangeText={onChange}
      autoCorrect={false}
      autoCapitalize="none"
      enterKeyHint="search"
      maxLength={200}
      before={<Glyph name="search" size={20} color="inkFaint" />}
      after={
        clearable && (
          <RoundButton
            icon="close-circle"
            color="inkFaint"
            label={t('doors.clearSearch')}
            style={{ marginRight: -12 }}
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}
