import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { z } from 'zod';
import { idSchema } from './ids';
import { collapseWhitespace } from './text';

function defineRequiredText(maxLength: number, missingMessage: string) {
  return z
    .string()
    .overwrite(collapseWhitespace)
    .min(1, missingMessage)
    .max(maxLength, `Use at most ${maxLength} characters.`);
}

/** Returns the E.164 form, or null unless `text` is one North American number. */
function normalizeMobileNumber(text: string): string | null {
  const phoneNumber = parsePhoneNumberFromString(text, {
    defaultCountry: 'US',
    extract: false,
  });
  return phoneNumber?.isValid() &&
    phoneNumber.countryCallingCode === '1' &&
    !phoneNumber.ext
    ? phoneNumber.number
    : null;
}

/** Returns the last four letters or digits, without separators. */
export function getBillerAccountMask(billerAccount: string): string {
  return billerAccount.replace(/[^a-z\d]/gi, '').slice(-4);
}

export function formatMobileNumber(e164Number: string): string {
  return parsePhoneNumberFromString(e164Number)?.formatNational() ?? e164Number;
}

// Text copied from a contacts app is wrapped in invisible direction marks.
const optionalTextSchema = z
  .string()
  .max(254, 'Use at most 254 characters.')
  .nullable()
  .transform(
    text => text?.replace(/[\u200e\u200f\u202a-\u202e]/g, '').trim() || null,
  );

const emailSchema = z
  .email('Enter an email address like name@example.com.')
  .toLowerCase();

const mobileSchema = z
  .string()
  .transform(normalizeMobileNumber)
  .pipe(z.string('Enter a 10-digit US mobile number.'));

/** Accepts its own output, because the form and the server both parse it. */
export const payeeDetailsSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('company'),
    name: defineRequiredText(80, 'Enter the company’s name.'),
    billerAccount: defineRequiredText(
      40,
      'Enter the account number from your bill.',
    ),
    address: defineRequiredText(
      200,
      'Enter the payment address from your bill.',
    ),
  }),
  z
    .object({
      kind: z.literal('person'),
      name: defineRequiredText(80, 'Enter the person’s name.'),
      email: optionalTextSchema.pipe(emailSchema.nullable()),
      mobile: optionalTextSchema.pipe(mobileSchema.nullable()),
    })
    .refine(person => person.email !== null || person.mobile !== null, {
      path: ['email'],
      message: 'Enter an email address or a mobile number.',
    }),
]);
export type PayeeDetails = z.infer<typeof payeeDetailsSchema>;
export type PayeeKind = PayeeDetails['kind'];

/** Checks types only, so that stricter input rules never hide a stored payee. */
export const storedPayeeDetailsSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('company'),
    name: z.string(),
    billerAccount: z.string(),
    address: z.string(),
  }),
  z.object({
    kind: z.literal('person'),
    name: z.string(),
    email: z.string().nullable(),
    mobile: z.string().nullable(),
  }),
]);

export const payeeSchema = z
  .object({ id: idSchema, userId: idSchema })
  .and(storedPayeeDetailsSchema);
export type Payee = z.infer<typeof payeeSchema>;
