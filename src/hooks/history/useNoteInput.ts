import { useState } from 'react';
import {
  type AnnotationChange,
  MAX_NOTE_LENGTH,
} from '../../../domain/history/annotations';
import { countCharacters, formatCount } from '../../../domain/text';
import type { EditedRow } from '../../store/queries/editQueue';
import { useNoteDraft } from '../../store/queries/noteDrafts';
import { getErrorMessage } from '../../utils/errors';
import { useInterruption } from '../session/useInterruption';

interface NoteInputOptions {
  row: EditedRow;
  savedNote: string;
  saveChange(change: AnnotationChange): Promise<void>;
}

export type NoteInput = ReturnType<typeof useNoteInput>;

export function useNoteInput({ row, savedNote, saveChange }: NoteInputOptions) {
  // Null until the customer types, so that another phone's edit shows through.
  const [typedText, setTypedText] = useState<string | null>(null);
  const [isDraftSaved, setIsDraftSaved] = useState(false);
  const [saveError, setSaveError] = useState<string | null>(null);
  const [previousNote, setPreviousNote] = useState(savedNote);
  const text = typedText ?? savedNote;
  const note = text.trim();
  const characterCount = countCharacters(note);
  const excessCount = characterCount - MAX_NOTE_LENGTH;

  // Drops the typed text in the same render that shows it as saved.
  if (savedNote !== previousNote) {
    setPreviousNote(savedNote);
    setTypedText(note === savedNote ? null : typedText);
  }

  const isDirty = note !== savedNote;
  const isTooLong = excessCount > 0;
  const canSave = isDirty && !isTooLong;
  const draft = useNoteDraft(row, canSave ? note : null);

  function saveNote() {
    setSaveError(null);
    // A stored draft is sent even after a crash, so it counts as saved at once.
    setIsDraftSaved(draft.isStored(note));
    saveChange({ type: 'setNote', note }).catch(error => {
      setIsDraftSaved(false);
      setSaveError(getErrorMessage(error));
    });
  }

  useInterruption(() => canSave && saveNote());

  return {
    text,
    characterCount,
    isDirty,
    isTooLong,
    needsSaving: isDirty && !isDraftSaved,
    errorMessage: isTooLong
      ? `Remove ${formatCount(excessCount, 'character')} to save this note.`
      : saveError,
    changeText(newText: string) {
      setTypedText(newText);
      setIsDraftSaved(false);
    },
    saveNote,
  };
}
