import type { Merchant, MonthlyBill } from './householdBudget';

// Every amount in this file is in minor units.

interface LinkedBudget {
  bills?: MonthlyBill[];
  /** Monthly money in. */
  credits?: MonthlyBill[];
  merchants?: Merchant[];
}

function createMonthlyItem(
  description: string,
  dayOfMonth: number,
  minimum: number,
  maximum = minimum,
): MonthlyBill {
  return { description, dayOfMonth, cost: [minimum, maximum] };
}

export const CARD_ACCOUNT_NAME = 'Rewards Card';

export const PENDING_CARD_PURCHASES = [
  { description: 'Orchard Fresh Grocery', cost: 63_18, daysAgo: 1 },
  { description: 'Café Luna', cost: 40_00, daysAgo: 0 },
];

/** By account name. An account that is not listed has no transactions. */
export const LINKED_BUDGETS: Record<string, LinkedBudget> = {
  [CARD_ACCOUNT_NAME]: {
    bills: [
      createMonthlyItem('Nimbus Cloud Storage', 4, 2_99),
      createMonthlyItem('The Morning Ledger', 11, 12_00),
      createMonthlyItem('Reelhouse Movies', 19, 17_99),
    ],
    merchants: [
      { description: 'Café Luna', dailyPercent: 16, cost: [6_50, 34_00] },
      {
        description: 'Orchard Fresh Grocery',
        dailyPercent: 15,
        cost: [22_00, 96_00],
      },
      {
        description: 'Parcelpost Online',
        dailyPercent: 13,
        cost: [11_00, 88_00],
      },
      { description: 'Zipline Rides', dailyPercent: 10, cost: [9_00, 31_00] },
      { description: 'Trattoria Sole', dailyPercent: 7, cost: [38_00, 104_00] },
      {
        description: 'Thread & Needle',
        dailyPercent: 3,
        cost: [29_00, 120_00],
      },
      {
        description: 'Starlight Cinema',
        dailyPercent: 3,
        cost: [14_00, 42_00],
      },
    ],
  },
  'Share Savings': {
    credits: [
      createMonthlyItem('Payroll allotment', 1, 100_00),
      createMonthlyItem('Dividend', 28, 2_10, 3_90),
    ],
  },
  'Auto Loan': {
    bills: [createMonthlyItem('Interest charge', 10, 41_00, 58_00)],
    credits: [createMonthlyItem('Loan payment', 10, 325_00)],
  },
  Brokerage: {
    bills: [createMonthlyItem('Advisory fee', 2, 3_60, 4_10)],
    credits: [
      createMonthlyItem('Total Market Fund dividend', 20, 18_00, 31_00),
    ],
  },
  'Roth IRA': { credits: [createMonthlyItem('Contribution', 6, 250_00)] },
  'Joint Checking': {
    bills: [
      createMonthlyItem('Hearthmoor Mortgage', 1, 1420_00),
      createMonthlyItem('Alderwick Investments', 6, 250_00),
      createMonthlyItem('Lakeshore Credit Union', 10, 325_00),
      createMonthlyItem('To High-Yield Savings', 16, 150_00),
    ],
    credits: [createMonthlyItem('Fernhill School Payroll', 25, 2480_00)],
    merchants: [
      {
        description: 'Bulk Barn Wholesale',
        dailyPercent: 7,
        cost: [60_00, 170_00],
      },
      {
        description: 'Sprout Garden Center',
        dailyPercent: 5,
        cost: [14_00, 85_00],
      },
    ],
  },
  'High-Yield Savings': {
    credits: [
      createMonthlyItem('From Joint Checking', 16, 150_00),
      createMonthlyItem('Interest paid', 28, 14_00, 21_00),
    ],
  },
  'Home Loan': {
    bills: [createMonthlyItem('Interest charge', 1, 890_00, 925_00)],
    credits: [createMonthlyItem('Mortgage payment', 1, 1420_00)],
  },
  'Yen Savings': { credits: [createMonthlyItem('Interest', 20, 3, 9)] },
  'Travel Checking': {
    credits: [createMonthlyItem('Incoming transfer', 8, 60_00)],
    merchants: [
      {
        description: 'Harborline Ferries',
        dailyPercent: 4,
        cost: [18_00, 64_00],
      },
    ],
  },
};
