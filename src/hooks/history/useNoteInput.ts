import { useRef, useState } from 'react';
import {
  type AnnotationChange,
  MAX_NOTE_LENGTH,
} from '../../../domain/history/annotations';
import type { HistoryRow } from '../../../domain/history/digest';
import { countCharacters, formatCount } from '../../../domain/text';
import { type NoteDraft, useNoteDrafts } from '../../store/queries/noteDrafts';
import { getErrorMessage } from '../../utils/errors';

interface NoteInputOptions {
  row: HistoryRow;
  savedNote: string;
  saveChange(change: AnnotationChange): Promise<void>;
}

export type NoteInput = ReturnType<typeof useNoteInput>;

/** A draft with no real edit must not hide a note from another phone. */
function isOutdated(
  { text, previousNote }: NoteDraft,
  savedNote: string,
): boolean {
  return text.trim() === previousNote && previousNote !== savedNote;
}

export function useNoteInput({ row, savedNote, saveChange }: NoteInputOptions) {
  const { drafts, storeDraft, deleteDraft } = useNoteDrafts();
  const storedDraft = drafts.find(draft => draft.row.id === row.id);
  // Undefined until the customer types; null once that text has been saved.
  const [typedDraft, setTypedDraft] = useState<NoteDraft | null>();
  const [isSaving, setIsSaving] = useState(false);
  const [saveError, setSaveError] = useState<string | null>(null);
  const hasTypedSinceSave = useRef(false);

  const draft = typedDraft === undefined ? storedDraft : typedDraft;
  const { text, previousNote } =
    draft && !isOutdated(draft, savedNote)
      ? draft
      : { text: savedNote, previousNote: savedNote };
  const note = text.trim();
  const isDirty = note !== savedNote;
  const characterCount = countCharacters(note);
  const excessCount = characterCount - MAX_NOTE_LENGTH;

  function changeText(newText: string) {
    const newDraft = {
      row,
      text: newText,
      previousNote: isDirty && !isSaving ? previousNote : note,
    };
    hasTypedSinceSave.current = true;
    setIsSaving(false);
    setTypedDraft(newDraft);
    storeDraft(newDraft);
  }

  function discardDraft() {
    setTypedDraft(null);
    deleteDraft(row.id);
  }

  async function saveNote() {
    hasTypedSinceSave.current = false;
    setSaveError(null);
    setIsSaving(true);
    try {
      await saveChange({ type: 'setNote', note, previousNote });
      if (!hasTypedSinceSave.current) {
        discardDraft();
      }
    } catch (error) {
      setSaveError(getErrorMessage(error));
    }
    setIsSaving(false);
  }

  return {
    text,
    characterCount,
    isSaving,
    // Text in a stored draft cannot be lost, so it need not wait for the queue.
    needsSaving: isDirty && !(isSaving && storedDraft?.text === text),
    isTooLong: excessCount > 0,
    errorMessage:
      excessCount > 0
        ? `Remove ${formatCount(excessCount, 'character')} to save this note.`
        : saveError,
    changeText,
    saveNote,
    discardDraft,
  };
}
