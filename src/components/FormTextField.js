import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from './TextField';

function getLengthError(t, text, { minLength = 0, maxLength = Infinity }) {
  const characterCount = [...text].length;
  if (characterCount === 0 && minLength > 0) {
    return t('common.required');
  }
  if (characterCount < minLength) {
    return t('common.tooShort', { count: minLength });
  }
  return characterCount > maxLength ? t('common.tooLong', { count: maxLength }) : undefined;
}

/**
 * A `TextField` bound to react-hook-form. `limits` is an entry of `fieldLimits.json`; it applies to
 * the trimmed text, except for a password. `validate` returns a further error message, if any.
 */
export function FormTextField({ control, name, limits = {}, validate, ...textFieldProps }) {
  const { t } = useTranslation();
  const validateText = (text) =>
    getLengthError(t, textFieldProps.isPassword ? text : text.trim(), limits) ?? validate?.(text);
  const { field, fieldState } = useController({ control, name, rules: { validate: validateText } });
  return (
    <TextField
      {...textFieldProps}
      ref={field.ref}
      value={field.value}
      error={fieldState.error?.message}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
    />
  );
}

/** Returns the props of a field whose return key moves the focus to the field `nextName`. */
export function getNextKeyProps(setFocus, nextName) {
  return {
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => setFocus(nextName),
  };
}
