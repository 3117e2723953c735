import { useController, useFormState, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useLocale } from '@/hooks/use-locale';
import { Field, type FieldProps } from './field';

interface FormFieldProps<Values extends FieldValues, Output> extends FieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A text field of a react-hook-form form, whose error messages are field codes. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: FormFieldProps<Values, Output>) {
  const { fault } = useLocale();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const { submitCount } = useFormState({ control, name });
  return (
    <Field
      submitCount={submitCount}
      {...rest}
      ref={ref}
      value={value ?? ''}
      error={fault(fieldState.error?.message)}
      onChangeText={onChange}
      onBlur={onBlur}
    />
  );
}
