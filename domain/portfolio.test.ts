import { buildAccount, buildInstitution } from '../test/fakes/documents';
import { buildPortfolio } from './portfolio';

test.each([
  [
    'a card',
    500_00,
    { type: 'credit', currentBalance: -300_00, availableBalance: 4700_00 },
    200_00,
  ],
  [
    'a loan',
    2000_00,
    { type: 'loan', currentBalance: -9000_00, availableBalance: null },
    -7000_00,
  ],
  [
    'an investment',
    1_00,
    { type: 'investment', currentBalance: 900_00, availableBalance: 50_00 },
    901_00,
  ],
  [
    'only unused credit',
    1_00,
    { type: 'credit', currentBalance: null, availableBalance: 4700_00 },
    1_00,
  ],
])('nets checking with %s', (_name, availableBalance, other, expected) => {
  const accounts = [buildAccount({ availableBalance }), buildAccount(other)];
  expect(buildPortfolio([buildInstitution()], accounts).totals).toMatchObject([
    { net: expected },
  ]);
});

test('leaves out the accounts of a removed institution', () => {
  const portfolio = buildPortfolio(
    [buildInstitution({ linkStatus: 'removed' })],
    [buildAccount()],
  );
  expect(portfolio).toMatchObject({ groups: [], accounts: [], totals: [] });
});

test('lists the own bank first, then links in the order they were made', () => {
  const institutions = [
    buildInstitution({ id: 'second', source: 'external', createdAt: 2 }),
    buildInstitution({ id: 'own', createdAt: 3 }),
    buildInstitution({ id: 'first', source: 'external', createdAt: 1 }),
  ];
  const ids = buildPortfolio(institutions, []).groups.map(
    group => group.institution.id,
  );
  expect(ids).toEqual(['own', 'first', 'second']);
});
