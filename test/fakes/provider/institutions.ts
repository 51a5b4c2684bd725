import type { ProviderAccountInput } from '../../../functions/src/aggregation/provider';

export interface FakeAccount extends Omit<
  ProviderAccountInput,
  'providerAccountId' | 'balanceUpdatedAt'
> {
  /** Every login sees a joint account; of the others, each has its own copy. */
  isJoint?: boolean;
}

export interface FakeInstitution {
  providerInstitutionId: string;
  name: string;
  brandColor: string;
  transactionForm: 'cursor' | 'window';
  accounts: FakeAccount[];
}

export const FAKE_INSTITUTIONS: FakeInstitution[] = [
  {
    providerInstitutionId: 'summit-card',
    name: 'Summit Card',
    brandColor: '#3d3a94',
    transactionForm: 'cursor',
    accounts: [
      {
        name: 'Rewards Card',
        type: 'credit',
        mask: '7710',
        currency: 'USD',
        availableBalance: 875_433,
        currentBalance: -124_567,
      },
    ],
  },
  {
    providerInstitutionId: 'lakeshore-credit-union',
    name: 'Lakeshore Credit Union',
    brandColor: '#0b5c8a',
    transactionForm: 'window',
    accounts: [
      {
        name: 'Share Savings',
        type: 'savings',
        mask: '2204',
        currency: 'USD',
        availableBalance: 314_000,
        currentBalance: 314_000,
      },
      {
        name: 'Auto Loan',
        type: 'loan',
        mask: '5518',
        currency: 'USD',
        availableBalance: null,
        currentBalance: -900_000,
      },
    ],
  },
  {
    providerInstitutionId: 'alderwick-investments',
    name: 'Alderwick Investments',
    brandColor: '#22603a',
    transactionForm: 'window',
    accounts: [
      {
        name: 'Brokerage',
        type: 'investment',
        mask: '9031',
        currency: 'USD',
        availableBalance: 41_250,
        currentBalance: 1_862_044,
      },
      {
        name: 'Roth IRA',
        type: 'investment',
        mask: '4476',
        currency: 'USD',
        availableBalance: null,
        currentBalance: 2_730_519,
      },
    ],
  },
  {
    providerInstitutionId: 'copperfield-bank',
    name: 'Copperfield Bank',
    brandColor: '#94431a',
    transactionForm: 'cursor',
    accounts: [
      {
        name: 'Joint Checking',
        type: 'checking',
        mask: '3391',
        currency: 'USD',
        availableBalance: 182_015,
        currentBalance: 186_240,
        isJoint: true,
      },
      {
        name: 'High-Yield Savings',
        type: 'savings',
        mask: '8062',
        currency: 'USD',
        availableBalance: 650_000,
        currentBalance: 650_000,
      },
    ],
  },
  {
    providerInstitutionId: 'hearthmoor-mortgage',
    name: 'Hearthmoor Mortgage',
    brandColor: '#7d2340',
    transactionForm: 'window',
    accounts: [
      {
        name: 'Home Loan',
        type: 'loan',
        mask: '6145',
        currency: 'USD',
        availableBalance: null,
        currentBalance: -21_438_012,
      },
    ],
  },
  {
    providerInstitutionId: 'farharbor-international',
    name: 'Farharbor International Bank & Trust',
    brandColor: '#33475b',
    transactionForm: 'cursor',
    accounts: [
      {
        name: 'Yen Savings',
        type: 'savings',
        mask: '0958',
        currency: 'JPY',
        availableBalance: 50_000,
        currentBalance: 50_000,
      },
      {
        name: 'Travel Checking',
        type: 'checking',
        mask: null,
        currency: 'USD',
        availableBalance: null,
        currentBalance: 41_000,
      },
      {
        name: 'Reserve Checking',
        type: 'checking',
        mask: '7A',
        currency: 'USD',
        availableBalance: 0,
        currentBalance: 2_000,
      },
      {
        name: 'Term Deposit',
        type: 'savings',
        mask: '1127',
        currency: 'USD',
        availableBalance: null,
        currentBalance: null,
      },
      {
        name: 'Prepaid Wallet',
        type: 'prepaid',
        mask: '3640',
        currency: 'USD',
        availableBalance: 7_500,
        currentBalance: 7_500,
      },
    ],
  },
];
