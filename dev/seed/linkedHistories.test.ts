import { generateHouseholdAccounts } from './household';
import { CARD_ACCOUNT_NAME } from './linkedBudgets';
import { generateLinkedHistory } from './linkedHistories';

const TODAY = '2027-03-10';

test('is deterministic', () => {
  expect(generateLinkedHistory(CARD_ACCOUNT_NAME, TODAY)).toEqual(
    generateLinkedHistory(CARD_ACCOUNT_NAME, TODAY),
  );
});

test.each([TODAY, '2027-03-14'])(
  "a card linked on %s mirrors the household's payments",
  linkDate => {
    const [checking] = generateHouseholdAccounts(TODAY);
    const expectedPayments = checking.postings
      .filter(({ description }) => description === 'Summit Card')
      .map(({ date, amount }) => ({ date, amount: -amount }));
    const payments = generateLinkedHistory(CARD_ACCOUNT_NAME, linkDate).filter(
      ({ amount }) => amount > 0,
    );
    expect(payments).toHaveLength(18);
    expect(payments).toMatchObject(expectedPayments);
  },
);
