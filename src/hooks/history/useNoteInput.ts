import { useState } from 'react';
import {
  type AnnotationChange,
  MAX_NOTE_LENGTH,
} from '../../../domain/history/annotations';
import { countCharacters, formatCount } from '../../../domain/text';
import { getErrorMessage } from '../../utils/errors';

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

  if (savedNote !== previousNote) {
    setPreviousNote(savedNote);
    setDraft(note === savedNote ? null : draft);
  }

  return {
    text,
    characterCount,
    isDirty: note !== savedNote,
    isTooLong: excessCount > 0,
    errorMessage:
      excessCount > 0
        ? `Remove ${formatCount(excessCount, 'character')} to save this note.`
        : saveError,
    changeText: setDraft,
    saveNote() {
      setSaveError(null);
      saveChange({ type: 'setNote', note }).catch(error =>
        setSaveError(getErrorMessage(error)),
      );
    },
  };
}
