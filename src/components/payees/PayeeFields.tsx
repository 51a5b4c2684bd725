import type { PayeeEditor } from '../../hooks/payees/usePayeeEditor';
import { Banner } from '../common/Banner';
import { PhoneField } from '../common/PhoneField';
import { TextField } from '../common/TextField';

export function PayeeFields({ form }: Pick<PayeeEditor, 'form'>) {
  const { values, getTextFieldProps } = form;
  const nameField = (
    <TextField
      label="Name"
      autoCapitalize="words"
      autoCorrect={false}
      {...getTextFieldProps('name')}
    />
  );

  return values.kind === 'company' ? (
    <>
      {nameField}
      <TextField
        label="Biller account number"
        hint="Your account number with this company, from its bill."
        autoCapitalize="characters"
        autoCorrect={false}
        {...getTextFieldProps('billerAccount')}
      />
      <TextField
        label="Address"
        multiline
        autoCapitalize="words"
        placeholder="Street, city, state and ZIP"
        {...getTextFieldProps('address')}
      />
    </>
  ) : (
    <>
      {nameField}
      <TextField
        label="Email"
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        {...getTextFieldProps('email')}
      />
      <PhoneField
        label="Mobile number"
        hint="An email or a mobile number is enough."
        {...getTextFieldProps('mobile')}
      />
      <Banner
        tone="neutral"
        message="Pay only people you know. The bank will never ask you to send money to keep it safe."
      />
    </>
  );
}
