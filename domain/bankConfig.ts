import { z } from 'zod';
import values from '../config/bank.json';
import { parseConfig } from './config';
import { limitKindSchema } from './limits';
import { minorUnitsSchema } from './money';

const bankConfigSchema = z.strictObject({
  name: z.string().min(1),
  supportPhone: z.string().min(1),
  lostCardPhone: z.string().min(1),
  timeZone: z
    .string()
    .regex(/^[A-Za-z]+(\/[\w+-]+)+$/, 'expected an IANA zone'),
  timeZoneLabel: z.string().min(1),
  currency: z.literal('USD'),
  signInLockHours: z.number().positive(),
  dailyLimitsInCents: z.record(limitKindSchema, minorUnitsSchema.positive()),
  companyPaymentBusinessDays: z.int().positive(),
  depositCutOffHour: z.int().min(1).max(23),
  paperCheckRetentionDays: z.int().positive(),
});

export const bankConfig = parseConfig(
  'config/bank.json',
  bankConfigSchema,
  values,
);
