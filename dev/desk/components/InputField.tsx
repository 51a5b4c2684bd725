import type { ComponentProps } from 'react';

interface InputFieldProps extends ComponentProps<'input'> {
  label: string;
}

export function InputField({ label, ...inputProps }: InputFieldProps) {
  return (
    <label className="field">
      {label}
      <input required autoComplete="off" {...inputProps} />
    </label>
  );
}
