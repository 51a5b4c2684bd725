import type { CalendarDate } from '../../domain/calendar';
import type { Credentials } from '../../domain/session';
import { SAMPLE_LOGINS } from '../logins';
import { generateHouseholdAccounts, type SampleAccount } from './household';

export interface SampleCustomer {
  login: Credentials;
  profile: {
    userId: string;
    fullName: string;
    email: string;
    mailingAddress: string;
  };
  isEnrolled: boolean;
  accounts: SampleAccount[];
}

function createNewChecking(
  mask: string,
  date: CalendarDate,
  amount: number,
): SampleAccount {
  return {
    name: 'Everyday Checking',
    type: 'checking',
    mask,
    postings: [{ date, description: 'Opening deposit', amount }],
  };
}

export function generateSampleCustomers(today: CalendarDate): SampleCustomer[] {
  return [
    {
      login: SAMPLE_LOGINS.household,
      profile: {
        userId: 'sample-maya',
        fullName: 'Maya Okafor',
        email: 'maya@example.com',
        mailingAddress: '18 Maple Court, Apt 3, Albany, NY 12203',
      },
      isEnrolled: true,
      accounts: generateHouseholdAccounts(today),
    },
    {
      login: SAMPLE_LOGINS.newCustomer,
      profile: {
        userId: 'sample-theo',
        fullName: 'Theo Lindqvist',
        email: 'theo@example.com',
        mailingAddress: '402 Canal Street, Troy, NY 12180',
      },
      isEnrolled: true,
      accounts: [createNewChecking('5306', today, 100_00)],
    },
    {
      login: SAMPLE_LOGINS.unenrolled,
      profile: {
        userId: 'sample-ruth',
        fullName: 'Ruth Alvarez',
        email: 'ruth@example.com',
        mailingAddress: '7 Orchard Lane, Schenectady, NY 12305',
      },
      isEnrolled: false,
      accounts: [createNewChecking('7748', today, 2500_00)],
    },
  ];
}
