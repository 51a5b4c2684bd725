import type { Credentials } from '../domain/session';

interface SampleLogin extends Credentials {
  description: string;
}

const SAMPLE_PASSWORD = 'riverbend-42';

export const SAMPLE_LOGINS = {
  household: {
    username: 'maya',
    password: SAMPLE_PASSWORD,
    description: '18 months of history',
  },
  newCustomer: {
    username: 'theo',
    password: SAMPLE_PASSWORD,
    description: 'New customer',
  },
  unenrolled: {
    username: 'ruth',
    password: SAMPLE_PASSWORD,
    description: 'Not enrolled',
  },
} satisfies Record<string, SampleLogin>;

/** Accepted by every institution of the fake aggregation provider. */
export const PROVIDER_LOGIN: Credentials = {
  username: 'sample',
  password: 'upstream-17',
};

export const ALL_LOGINS: SampleLogin[] = [
  ...Object.values(SAMPLE_LOGINS),
  { ...PROVIDER_LOGIN, description: 'Any other institution' },
];
