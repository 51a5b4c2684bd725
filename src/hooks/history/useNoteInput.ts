import { useEffect, useEffectEvent, useState } from 'react';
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

  // Keeps the typed text only if it is an edit that has not been saved.
  if (savedNote !== previousNote) {
    setPreviousNote(savedNote);
    setTypedText([savedNote, previousNote].includes(note) ? null : typedText);
  }

  const isDirty = note !== savedNote;
  const isTooLong = excessCount > 0;
  const { setDraft, isDraftDurable } = useNoteDraft(row);
  const updateDraft = useEffectEvent(setDraft);

  useEffect(() => {
    if (!isTooLong) {
      updateDraft(isDirty ? note : null);
    }
  }, [note, isDirty, isTooLong]);

  async function saveNote() {
    setSaveError(null);
    // A stored draft is sent even after a crash, so it counts as saved at once.
    setIsDraftSaved(isDraftDurable(note));
    try {
      await saveChange({ type: 'setNote', note });
      // The effect above no longer runs if the editor has closed.
      if (isDraftDurable(note)) {
        setDraft(null);
      }
    } catch (error) {
      setIsDraftSaved(false);
      setSaveError(getErrorMessage(error));
    }
  }

  useInterruption(() => isDirty && !isTooLong && saveNote());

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
    discardDraft: () => setDraft(null),
  };
}
