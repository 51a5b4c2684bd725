import type { IntegerRange } from './random';

// Every amount in this file is in cents.

export interface MonthlyBill {
  description: string;
  dayOfMonth: number;
  cost: IntegerRange;
}

export interface Merchant {
  description: string;
  /** The chance of a purchase on any one day. */
  dailyPercent: number;
  cost: IntegerRange;
}

export const CLOSING_BALANCES = { checking: 1842_09, savings: 9450_00 };
export const MINIMUM_CHECKING_BALANCE = 250_00;
export const PAY_AMOUNT = 2150_00;
export const SAVINGS_TRANSFER = { dayOfMonth: 5, amount: 200_00 };
export const CARD_PAYMENT = {
  dayOfMonth: 27,
  cost: [720_00, 1080_00],
} as const;
export const SAVINGS_INTEREST = {
  dayOfMonth: 28,
  firstAmount: 4_80,
  monthlyIncrease: 17,
};

export const REPRICED_SUBSCRIPTION = {
  description: 'StreamBox',
  dayOfMonth: 9,
  previousCost: 13_99,
  currentCost: 16_49,
  daysSinceIncrease: 65,
};

export const MONTHLY_BILLS: MonthlyBill[] = [
  { description: 'Ironworks Gym', dayOfMonth: 2, cost: [39_00, 39_00] },
  { description: 'Brightline Internet', dayOfMonth: 3, cost: [69_99, 69_99] },
  { description: 'Valley Water', dayOfMonth: 7, cost: [38_00, 56_00] },
  { description: 'City Power & Light', dayOfMonth: 12, cost: [118_00, 164_00] },
  { description: 'Maple Court Rent', dayOfMonth: 15, cost: [1650_00, 1650_00] },
  { description: 'Harbor Insurance', dayOfMonth: 18, cost: [120_00, 120_00] },
  { description: 'Tunewell Music', dayOfMonth: 21, cost: [10_99, 10_99] },
  { description: 'Kestrel Wireless', dayOfMonth: 24, cost: [84_00, 88_00] },
];

export const MERCHANTS: Merchant[] = [
  { description: 'Daybreak Coffee', dailyPercent: 30, cost: [4_25, 11_50] },
  { description: 'Metro Transit', dailyPercent: 25, cost: [2_90, 2_90] },
  {
    description: 'Green Basket Market',
    dailyPercent: 24,
    cost: [28_00, 132_00],
  },
  { description: 'Corner Bistro', dailyPercent: 9, cost: [24_00, 72_00] },
  { description: 'Lotus Noodle House', dailyPercent: 8, cost: [16_00, 44_00] },
  { description: 'Milepost Fuel', dailyPercent: 10, cost: [31_00, 54_00] },
  { description: 'Elm Street Pharmacy', dailyPercent: 6, cost: [7_00, 42_00] },
  { description: 'Hillside Hardware', dailyPercent: 5, cost: [9_00, 78_00] },
  { description: 'Paws & Whiskers', dailyPercent: 4, cost: [22_00, 64_00] },
  { description: 'Lantern Books', dailyPercent: 3, cost: [12_00, 38_00] },
];

export const ONE_OFF_MERCHANTS = [
  'Ridgeway Auto Service',
  'Oak & Loom Furniture',
  'Bluebird Airlines',
  'Parkside Dental',
  'Trailhead Outfitters',
] as const;
