import { Keyboard, StyleSheet, View } from 'react-native';
import { MAX_NOTE_LENGTH } from '../../../domain/history/annotations';
import type { NoteInput } from '../../hooks/history/useNoteInput';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { ScreenFooter } from '../common/ScreenLayout';
import { SectionCaption } from '../common/SectionCaption';
import { TextField } from '../common/TextField';

interface Props {
  noteInput: NoteInput;
  isQueued: boolean;
}

function getStatusText({ noteInput, isQueued }: Props): string | null {
  if (noteInput.needsSaving) {
    return 'Not saved yet';
  }
  if (noteInput.isSaving || isQueued) {
    return 'Saved on this phone';
  }
  return noteInput.text.trim() === '' ? null : 'Saved';
}

export function NoteEditor({ noteInput, isQueued }: Props) {
  const statusText = getStatusText({ noteInput, isQueued });
  return (
    <View style={styles.section}>
      <SectionCaption
        title="Note"
        trailingText={`${noteInput.characterCount} of ${MAX_NOTE_LENGTH}`}
      />
      <TextField
        label="Note"
        isLabelHidden
        multiline
        placeholder="What was this for?"
        value={noteInput.text}
        error={noteInput.errorMessage}
        onChangeText={noteInput.changeText}
      />
      {statusText && (
        <AppText testID="note-status" variant="detail" color="textMuted">
          {statusText}
        </AppText>
      )}
    </View>
  );
}

/** A footer, so that the button stays above the keyboard. */
export function SaveNoteFooter({ noteInput }: Pick<Props, 'noteInput'>) {
  function handleSave() {
    Keyboard.dismiss();
    noteInput.saveNote();
  }

  return (
    noteInput.needsSaving && (
      <ScreenFooter>
        <ActionButton
          label="Save note"
          isDisabled={noteInput.isTooLong}
          onPress={handleSave}
        />
      </ScreenFooter>
    )
  );
}

const styles = StyleSheet.create({
  section: { gap: 8 },
});
