import { payeeDetailsSchema } from './payees';

function parsePerson(fields) {
  return payeeDetailsSchema.safeParse({
    kind: 'person',
    name: 'Sam',
    email: '',
    mobile: '',
    ...fields,
  });
}

test.each([
  '(212) 555-0123',
  '212.555.0123',
  '+1 212 555 0123',
  ' 12125550123 ',
  '\u202a(212) 555‑0123\u202c',
])('%j is one mobile number', mobile => {
  expect(parsePerson({ mobile }).data.mobile).toBe('+12125550123');
});

test.each([
  '555-0123',
  '212 555 01234',
  'call 212 555 0123',
  '212 555 0123 x4',
  '+44 20 7946 0958',
])('rejects the mobile number %j', mobile => {
  expect(parsePerson({ mobile }).error.issues).toMatchObject([
    { path: ['mobile'], message: 'Enter a 10-digit US mobile number.' },
  ]);
});

test('normalizes spacing and the case of an email address', () => {
  expect(
    parsePerson({ name: '  Sam   Lee ', email: ' Sam@Example.COM ' }).data,
  ).toEqual({
    kind: 'person',
    name: 'Sam Lee',
    email: 'sam@example.com',
    mobile: null,
  });
});

test('a person needs an email address or a mobile number', () => {
  expect(parsePerson({ email: ' ' }).error.issues).toMatchObject([
    { message: 'Enter an email address or a mobile number.' },
  ]);
});

test('a company needs a name, a biller account and an address', () => {
  const result = payeeDetailsSchema.safeParse({
    kind: 'company',
    name: ' ',
    billerAccount: '',
    address: '\n',
  });
  expect(result.error.issues.flatMap(issue => issue.path)).toEqual([
    'name',
    'billerAccount',
    'address',
  ]);
});
