import { formatWithMask, Masks } from 'react-native-mask-input';
import { type ControlledTextFieldProps, TextField } from './TextField';

/** The mask drops what does not fit, so any other text is left to validation. */
function maskNationalNumber(text: string): string {
  const digits = text.replace(/[\s().-]/g, '');
  return /^[2-9]\d{0,9}$/.test(digits)
    ? formatWithMask({ text: digits, mask: Masks.USA_PHONE }).masked
    : text;
}

export function PhoneField({
  onChangeText,
  ...props
}: ControlledTextFieldProps) {
  return (
    <TextField
      inputMode="tel"
      enterKeyHint="done"
      onChangeText={text => onChangeText(maskNationalNumber(text))}
      {...props}
    />
  );
}
