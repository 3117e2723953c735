import { looksLikeCentimetres, readMillimetres } from '@doors/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Field, type FieldProps } from './field';
import { Txt } from './txt';

// It takes some of the box's padding, so that three fields in a row hold four digits each on the narrowest phone.
const styles = StyleSheet.create({ unit: { flexShrink: 0, marginHorizontal: -6 } });

function Unit() {
  const { t } = useTranslation();
  return (
    <Txt kind="caption" color="inkFaint" style={styles.unit}>
      {t('common.mm')}
    </Txt>
  );
}

/** The props of any input for millimetres. */
export const LENGTH_INPUT = { inputMode: 'numeric', maxLength: 12, after: <Unit /> } as const;

interface LengthFieldProps extends FieldProps {
  value: string;
  /** Below this, a value is probably centimetres. */
  smallestMm: number;
}

/** Millimetres as people type them. Read the text with the domain's `readMillimetres`. */
export function LengthField({ smallestMm, error, hint, ...field }: LengthFieldProps) {
  const { t } = useTranslation();
  const mm = readMillimetres(field.value);
  const unreadable = mm === null && field.value.trim() !== '' ? t('common.wholeMm') : undefined;
  const centimetres =
    mm !== null && looksLikeCentimetres(mm, smallestMm) ? t('common.centimetres', { mm: mm * 10 }) : undefined;
  return (
    <Field
      {...LENGTH_INPUT}
      error={unreadable ?? (error && centimetres ? `${error}. ${centimetres}` : error)}
      hint={centimetres ?? hint}
      {...field}
    />
  );
}
