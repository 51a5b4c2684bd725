import { type ComponentProps, useId } from 'react';

interface SelectFieldProps extends ComponentProps<'select'> {
  label: string;
  labelsByValue: Record<string, string>;
}

export function SelectField({
  label,
  labelsByValue,
  ...selectProps
}: SelectFieldProps) {
  const selectId = useId();
  return (
    <div className="field">
      <label htmlFor={selectId}>{label}</label>
      <select id={selectId} {...selectProps}>
        {Object.entries(labelsByValue).map(([value, optionLabel]) => (
          <option key={value} value={value}>
            {optionLabel}
          </option>
        ))}
      </select>
    </div>
  );
}
