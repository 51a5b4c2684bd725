import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import times from 'lodash/times';
import { bankConfig } from '../../../domain/bankConfig';
import { formatMonth } from '../../../domain/calendarText';
import { collapseWhitespace } from '../../../domain/text';
import { createCustomerWithStatements } from '../../e2e/support/statements';
import { signInAs, visitor } from '../../support/callers';
import { createCustomer } from '../../support/customers';

function getLatestRequest({ checkingId, months }) {
  return { statementId: `${checkingId}_${months[0]}` };
}

async function fetchPageTexts(owner) {
  const session = await signInAs(owner);
  const { pdfBase64 } = await session.call(
    'getStatementPdf',
    getLatestRequest(owner),
  );
  // A blocked event loop would reuse sockets that the emulators have since closed.
  const extraction = promisify(execFile)(process.execPath, [
    '--import',
    'tsx',
    require.resolve('./extractPdfText.mts'),
  ]);
  extraction.child.stdin.end(Buffer.from(pdfBase64, 'base64'));
  const { stdout } = await extraction;
  return JSON.parse(stdout).map(collapseWhitespace);
}

async function renderDescriptions(descriptions) {
  const postings = descriptions.map(description => ({
    description,
    amount: 1_00,
  }));
  return fetchPageTexts(await createCustomerWithStatements(() => postings));
}

let customer;

beforeAll(async () => {
  customer = await createCustomerWithStatements();
});

describe('access', () => {
  const fetchAs = caller =>
    caller.call('getStatementPdf', getLatestRequest(customer));

  test('refuses another customer', async () => {
    const other = await signInAs(await createCustomer());
    await expect(fetchAs(other)).rejects.toMatchObject({ code: 'notFound' });
  });

  test('refuses a visitor', async () => {
    await expect(fetchAs(visitor)).rejects.toMatchObject({
      code: 'sessionEnded',
    });
  });

  test('refuses an ended session of the owner', async () => {
    const session = await signInAs(customer);
    await visitor.call('endSession', { sessionId: session.sessionId });
    await expect(fetchAs(session)).rejects.toMatchObject({
      code: 'sessionEnded',
    });
  });

  test('refuses an unknown statementId', async () => {
    const session = await signInAs(customer);
    await expect(
      session.call('getStatementPdf', { statementId: 'unknown' }),
    ).rejects.toMatchObject({ code: 'notFound' });
  });
});

describe('a one-page statement', () => {
  let text;

  beforeAll(async () => {
    [text] = await fetchPageTexts(customer);
  });

  test.each([
    ['bank', bankConfig.name],
    ['customer', 'Jordan Avery 12 Alder Street, Albany, NY 12207'],
    ['account', 'Everyday Checking Account ending in 4821'],
    ['contact for errors', bankConfig.supportPhone],
  ])('names the %s', (_name, expected) => {
    expect(text).toContain(expected);
  });

  test('names the month', () => {
    expect(text).toContain(formatMonth(customer.months[0]));
  });

  test('has a summary that adds up', () => {
    expect(text).toContain(
      'Opening balance $937.50 Money in +$2,100.00 Money out −$1,162.50 Closing balance $1,875.00',
    );
  });

  test.each([
    'Northwind Payroll +$2,100.00 $3,037.50',
    'Maple Court Rent −$1,150.00 $1,887.50',
    'Café Olé −$12.50 $1,875.00',
  ])('has the running balance in "%s"', expected => {
    expect(text).toContain(expected);
  });
});

describe('descriptions', () => {
  const CASES = [
    ["O'Brien & Söhne <b>", "O'Brien & Söhne <b>"],
    ['=1+1', '=1+1'],
    ['(a) \\ b)', '(a) \\ b)'],
    ['Łódź Москва Αθήνα', 'Łódź Москва Αθήνα'],
    ['Cre\u0300me', 'Crème'],
    ['Sushi 寿司 bar', 'Sushi \ufffd\ufffd bar'],
    ['Tea חם cup', 'Tea \ufffd\ufffd cup'],
    ['Two\nlines\u202e\u0007', 'Two lines'],
  ];
  let text;

  beforeAll(async () => {
    [text] = await renderDescriptions(CASES.map(([input]) => input));
  });

  test.each(CASES)('prints %j as %j', (_input, expected) => {
    expect(text).toContain(` ${expected} +$1.00`);
  });
});

test('prints at most two combining accents on a letter', async () => {
  const [text] = await renderDescriptions([`q${'\u0301'.repeat(40)}`]);
  expect(text.match(/\u0301/g)).toHaveLength(2);
});

describe('a statement of many pages', () => {
  const descriptions = times(
    120,
    index => `Row ${index}:${' crème brûlée'.repeat(index % 14)}`,
  );
  let pageTexts;

  beforeAll(async () => {
    pageTexts = await renderDescriptions(descriptions);
  });

  test('prints each description whole, on exactly one page', () => {
    const pageCounts = descriptions.map(
      description =>
        pageTexts.filter(text => text.includes(description)).length,
    );
    expect(pageCounts).toEqual(descriptions.map(() => 1));
  });

  test('numbers every page', () => {
    expect(pageTexts.length).toBeGreaterThan(2);
    pageTexts.forEach((text, index) =>
      expect(text).toContain(`Page ${index + 1} of ${pageTexts.length}`),
    );
  });

  test('repeats the column headings', () => {
    expect(pageTexts[1]).toContain('Date Description Amount Balance');
  });
});
