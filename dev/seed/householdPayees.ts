import type { PayeeDetails } from '../../domain/payees';

/** A company's name equals the description of its bill in `MONTHLY_BILLS`. */
export const HOUSEHOLD_PAYEES: PayeeDetails[] = [
  {
    kind: 'company',
    name: 'Brightline Internet',
    billerAccount: '8302-114-5567',
    address: 'PO Box 4120, Syracuse, NY 13221',
  },
  {
    kind: 'company',
    name: 'City Power & Light',
    billerAccount: '4471-0928-36',
    address: 'PO Box 1180, Albany, NY 12201',
  },
  {
    kind: 'company',
    name: 'Harbor Insurance',
    billerAccount: 'HI-6620417',
    address: '200 Wharf Street, Hartford, CT 06103',
  },
  {
    kind: 'company',
    name: 'Maple Court Rent',
    billerAccount: 'MC-1803',
    address: '2 Maple Court, Albany, NY 12203',
  },
  {
    kind: 'company',
    name: 'Valley Water',
    billerAccount: '7730-4418',
    address: 'PO Box 905, Albany, NY 12201',
  },
  {
    kind: 'person',
    name: 'Daniel Okafor',
    email: 'daniel@example.com',
    mobile: null,
  },
  { kind: 'person', name: 'Priya Raman', email: null, mobile: '+15185550134' },
];

export function isPayeeName(description: string): boolean {
  return HOUSEHOLD_PAYEES.some(({ name }) => name === description);
}
