import { Keyboard, StyleSheet, View } from 'react-native';
import { MAX_NOTE_LENGTH } from '../../../domain/history/annotations';
import type { NoteInput } from '../../hooks/history/useNoteInput';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { ScreenFooter } from '../common/ScreenLayout';
import { SectionCaption } from '../common/SectionCaption';
import { TextField } from '../common/TextField';

interface Props {
  input: NoteInput;
  isQueued: boolean;
}

export function NoteEditor({ input, isQueued }: Props) {
  const hasStatus = !input.isDirty && (isQueued || input.text !== '');
  return (
    <View style={styles.section}>
      <SectionCaption
        title="Note"
        trailingText={`${input.characterCount} of ${MAX_NOTE_LENGTH}`}
      />
      <TextField
        label="Note"
        isLabelHidden
        multiline
        placeholder="What was this for?"
        value={input.text}
        error={input.errorMessage}
        onChangeText={input.changeText}
      />
      {hasStatus && (
        <AppText testID="note-status" variant="detail" color="textMuted">
          {isQueued ? 'Saved on this phone' : 'Saved'}
        </AppText>
      )}
    </View>
  );
}

/** A footer, so that the button stays above the keyboard. */
export function SaveNoteFooter({ input }: Pick<Props, 'input'>) {
  function handleSave() {
    Keyboard.dismiss();
    input.saveNote();
  }

  return (
    input.isDirty && (
      <ScreenFooter>
        <ActionButton
          label="Save note"
          isDisabled={input.isTooLong}
          onPress={handleSave}
        />
      </ScreenFooter>
    )
  );
}

const styles = StyleSheet.create({
  section: { gap: 8 },
});
