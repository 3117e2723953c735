import { looksLikeCentimetres, readMillimetres } from '@doors/domain';
import { useTranslation } from 'react-i18next';
import { Field, type FieldProps } from './field';
import { Txt } from './txt';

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
      inputMode="numeric"
      maxLength={12}
      error={unreadable ?? (error && centimetres ? `${error}. ${centimetres}` : error)}
      hint={centimetres ?? hint}
      after={
        <Txt kind="small" color="inkFaint">
          {t('common.mm')}
        </Txt>
      }
      {...field}
    />
  );
}
