import { randomUUID } from 'node:crypto';
import {
  hashPassword,
  PASSWORD_HASH_COST,
  UNMATCHABLE_HASH,
  verifyPassword,
} from './passwordHash';

const password = `café-${randomUUID()}`;
let hash;

beforeAll(async () => {
  hash = await hashPassword(password, PASSWORD_HASH_COST);
});

test.each(['NFC', 'NFD'])('accepts the password in %s form', async form => {
  expect(await verifyPassword(password.normalize(form), hash)).toBe(true);
});

test('rejects the password in another case', async () => {
  expect(await verifyPassword(password.toUpperCase(), hash)).toBe(false);
});

test('salts each hash', async () => {
  expect((await hashPassword(password, PASSWORD_HASH_COST)).key).not.toBe(
    hash.key,
  );
});

test('UNMATCHABLE_HASH has the cost of a real hash', () => {
  expect(UNMATCHABLE_HASH.parameters).toEqual(hash.parameters);
});
