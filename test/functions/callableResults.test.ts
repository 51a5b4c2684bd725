import { handlers } from '../../functions/src/callables/handlers';
import { createIsolatedBank } from '../support/isolatedBank';
import { createFixture } from './malformedInput/fixture';

const BANK_DAY = { today: '2027-03-01', remainingMs: 1000 };
const bank = createIsolatedBank();
const getBankDay = jest.spyOn(handlers, 'getBankDay');
let fixture;

beforeAll(async () => {
  fixture = await createFixture(bank);
});

afterAll(() => bank.close());

test('a field outside the result schema is removed', async () => {
  getBankDay.mockResolvedValue({ ...BANK_DAY, serverOnlyField: true });

  expect(await fixture.call('getBankDay', {})).toEqual(BANK_DAY);
});

test('a result that violates its schema is an error', async () => {
  getBankDay.mockResolvedValue({ ...BANK_DAY, today: null });

  await expect(fixture.call('getBankDay', {})).rejects.toMatchObject({
    name: 'ZodError',
  });
});
