import { Field, FieldValue } from './Field';
import { OptionPicker } from './OptionPicker';

/** `options` are `{ value, label }` with string values, and one of them has `value`. */
export function SelectField({ label, options, value, error, hint, disabled, onChange }) {
  const selectedOption = options.find((option) => option.value === value);
  return (
    <Field label={label} error={error} hint={hint}>
      <OptionPicker
        label={label}
        options={options}
        value={value}
        disabled={disabled}
        onChange={onChange}
      >
        <FieldValue
          text={selectedOption?.label}
          icon="chevron-down"
          isPlaceholder={value === ''}
          isInvalid={Boolean(error)}
          disabled={disabled}
        />
      </OptionPicker>
    </Field>
  );
}
