// Binds text fields to react-hook-form. Field values stay text until the screen parses them.

import type { ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import { isIncompleteNumber, parseDecimalInput } from '@/lib/decimalInput';
import type { DecimalKind } from '@/lib/decimalRules';
import { MAX_TITLE_LENGTH } from '@/lib/limits';
import { getNameError } from '@/lib/text';
import { useServices } from '@/state/services';
import { DecimalField, type DecimalFieldProps } from '@/ui/DecimalField';
import { TextField, type TextFieldProps } from '@/ui/TextField';

type FieldOptions<Values extends FieldValues> = {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  /** Allows blank text. */
  isOptional?: boolean;
};

export type FieldBinding = Pick<TextFieldProps, 'ref' | 'onChangeText' | 'onBlur' | 'error'> & {
  value: string;
};

/**
 * An error shows as the user types, with two exceptions: for blank text it waits for a submit, and
 * for an incomplete number it waits for a submit or a blur.
 */
function useFieldBinding<Values extends FieldValues>(
  { control, name, isOptional = false }: FieldOptions<Values>,
  getError: (text: string) => string | undefined,
): FieldBinding {
  function validateText(text: string): string | undefined {
    return isOptional && text.trim() === '' ? undefined : getError(text);
  }
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { invalid: hasFailedSubmit, isTouched },
  } = useController({ control, name, rules: { validate: validateText } });

  const isErrorDeferred = value.trim() === '' || (isIncompleteNumber(value) && !isTouched);
  const error = hasFailedSubmit || !isErrorDeferred ? validateText(value) : undefined;
  return { ref, value, onChangeText: onChange, onBlur, error };
}

export function useNameBinding<Values extends FieldValues>(
  options: FieldOptions<Values>,
  maxLength: number,
): FieldBinding {
  return useFieldBinding(options, (text) => getNameError(text, maxLength));
}

export function useDecimalBinding<Values extends FieldValues>(
  options: FieldOptions<Values>,
  kind: DecimalKind,
): FieldBinding {
  const { locale } = useServices();
  return useFieldBinding(options, (text) => {
    const result = parseDecimalInput(text, kind, locale);
    return result.ok ? undefined : result.error.message;
  });
}

export function FormDecimalField<Values extends FieldValues>({
  control,
  name,
  isOptional,
  ...props
}: FieldOptions<Values> & DecimalFieldProps): ReactNode {
  return (
    <DecimalField {...props} {...useDecimalBinding({ control, name, isOptional }, props.kind)} />
  );
}

/** The name of a recipe or a run. */
export function FormTitleField<Values extends FieldValues>({
  control,
  name,
  ...props
}: FieldOptions<Values> & TextFieldProps): ReactNode {
  return <TextField {...props} {...useNameBinding({ control, name }, MAX_TITLE_LENGTH)} />;
}
