import { useState } from 'react';
import {
  type AnnotationChange,
  MAX_NOTE_LENGTH,
} from '../../../domain/history/annotations';
import { countCharacters, formatCount } from '../../../domain/text';
import { getErrorMessage } from '../../utils/errors';
import { useInterruption } from '../session/useInterruption';

export type NoteInput = ReturnType<typeof useNoteInput>;

export function useNoteInput(
  savedNote: string,
  saveChange: (change: AnnotationChange) => Promise<void>,
) {
  // Null until the customer types, so that another phone's edit shows through.
  const [draft, setDraft] = useState<string | null>(null);
  const [saveError, setSaveError] = useState<string | null>(null);
  const [previousNote, setPreviousNote] = useState(savedNote);
  const text = draft ?? savedNote;
  const note = text.trim();
  const characterCount = countCharacters(note);
  const excessCount = characterCount - MAX_NOTE_LENGTH;

  // Drops the draft in the same render that shows it as saved.
  if (savedNote !== previousNote) {
    setPreviousNote(savedNote);
    setDraft(note === savedNote ? null : draft);
  }

  const isDirty = note !== savedNote;
  const isTooLong = excessCount > 0;

  function saveNote() {
    setSaveError(null);
    saveChange({ type: 'setNote', note }).catch(error =>
      setSaveError(getErrorMessage(error)),
    );
  }

  useInterruption(() => isDirty && !isTooLong && saveNote());

  return {
    text,
    characterCount,
    isDirty,
    isTooLong,
    errorMessage:
      excessCount > 0
        ? `Remove ${formatCount(excessCount, 'character')} to save this note.`
        : saveError,
    changeText: setDraft,
    saveNote,
  };
}
