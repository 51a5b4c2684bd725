import {
  applyEdit,
  EMPTY_ANNOTATION,
  MAX_TAG_COUNT,
  normalizeTag,
} from './annotations';

const EMPTY = { ...EMPTY_ANNOTATION, editIds: [] };

function buildTagEdit(text) {
  return {
    id: `add ${text}`,
    change: { type: 'addTag', tag: normalizeTag(text) },
  };
}

function buildNoteEdit(note) {
  return { id: note, change: { type: 'setNote', note } };
}

test('tags that differ in case or spacing are one tag', () => {
  const edits = ['Groceries', ' groceries '].map(buildTagEdit);
  expect(edits.reduce(applyEdit, EMPTY).tags).toEqual(['groceries']);
});

describe('an edit of the note "old"', () => {
  const edit = {
    id: 'edit',
    change: { type: 'setNote', note: 'new', previousNote: 'old' },
  };

  test.each(['old', 'new', ''])('applies if the stored note is "%s"', note => {
    expect(applyEdit({ ...EMPTY, note }, edit).note).toBe('new');
  });

  test('is refused if another phone has saved a different note', () => {
    expect(() => applyEdit({ ...EMPTY, note: 'other' }, edit)).toThrow(
      'has changed',
    );
  });
});

test('a resent edit does not undo a later one', () => {
  const edits = ['first', 'second', 'first'].map(buildNoteEdit);
  expect(edits.reduce(applyEdit, EMPTY).note).toBe('second');
});

test('refuses a tag past the limit', () => {
  const edits = Array.from({ length: MAX_TAG_COUNT + 1 }, (_, index) =>
    buildTagEdit(`tag ${index}`),
  );
  expect(() => edits.reduce(applyEdit, EMPTY)).toThrow('at most 10 tags');
});
