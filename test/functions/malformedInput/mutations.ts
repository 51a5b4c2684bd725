import cloneDeep from 'lodash/cloneDeep';
import set from 'lodash/set';
import { calendarDateSchema } from '../../../domain/calendar';

const OVERSIZED_STRING = 'a'.repeat(1_100_000);
const OVERSIZED_ARRAY_LENGTH = 5000;

const HOSTILE_STRINGS = [
  '',
  'missing-document',
  'constructor',
  '__proto__',
  '../a/b',
  'a\u0000\r\nb',
  'lone \ud800 surrogate',
  'a'.repeat(128),
  '€'.repeat(512),
  OVERSIZED_STRING,
];
const HOSTILE_DATES = [
  '0000-01-01',
  '0099-12-31',
  '1969-12-31',
  '2027-02-30',
  '9999-12-31',
];
const HOSTILE_NUMBERS = [
  0,
  -1,
  0.5,
  90,
  -180,
  100_000_000_000,
  Number.MIN_VALUE,
  Number.MAX_SAFE_INTEGER,
  Number.MAX_VALUE,
];

function listHostileValues(validValue) {
  if (Array.isArray(validValue)) {
    return [0, 2, OVERSIZED_ARRAY_LENGTH].map(length =>
      Array(length).fill(validValue[0]),
    );
  }
  if (calendarDateSchema.safeParse(validValue).success) {
    return HOSTILE_DATES;
  }
  if (typeof validValue === 'string' || validValue === null) {
    return HOSTILE_STRINGS;
  }
  return typeof validValue === 'number' ? HOSTILE_NUMBERS : [{}];
}

function listFields(parent, parentPath = []) {
  if (typeof parent !== 'object' || parent === null) {
    return [];
  }
  return Object.entries(parent).flatMap(([key, value]) => {
    const path = [...parentPath, key];
    return [{ path, value }, ...listFields(value, path)];
  });
}

/** Lists replacements of one field each, at every depth of `validRequest`. */
export function listMutations(validRequest) {
  return listFields(validRequest).flatMap(field =>
    [null, ...listHostileValues(field.value)].map(value => ({
      path: field.path,
      value,
    })),
  );
}

export function isOversized({ value }) {
  return Array.isArray(value)
    ? value.length === OVERSIZED_ARRAY_LENGTH
    : value === OVERSIZED_STRING;
}

export function applyMutation(request, { path, value }) {
  return set(cloneDeep(request), path, value);
}
