import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import type { TagInput } from '../../hooks/history/useTagInput';
import { Chip, ChipGroup } from '../common/Chip';
import { IconButton } from '../common/IconButton';
import { SectionCaption } from '../common/SectionCaption';
import { TextField } from '../common/TextField';

interface Props {
  tagInput: TagInput;
  isQueued: boolean;
}

export function TagEditor({ tagInput, isQueued }: Props) {
  const handleAdd = () => tagInput.addTags(tagInput.text);
  return (
    <View style={styles.section}>
      <SectionCaption
        title="Tags"
        trailingText={isQueued ? 'Saved on this phone' : undefined}
      />
      <ChipGroup>
        {tagInput.tags.map(tag => (
          <Chip
            key={tag}
            label={tag}
            isRemovable
            onPress={() => tagInput.removeTag(tag)}
          />
        ))}
        {/* Above the field, where the keyboard cannot cover them. */}
        {tagInput.suggestions.map(tag => (
          <Chip
            key={tag}
            icon={Plus}
            label={tag}
            onPress={() => tagInput.addTags(tag)}
          />
        ))}
      </ChipGroup>
      <TextField
        label="Add a tag"
        isLabelHidden
        placeholder="Add a tag"
        autoCapitalize="none"
        enterKeyHint="done"
        submitBehavior={tagInput.isDirty ? 'submit' : 'blurAndSubmit'}
        value={tagInput.text}
        error={tagInput.errorMessage}
        onChangeText={tagInput.changeText}
        onSubmitEditing={handleAdd}
        trailing={
          tagInput.isDirty && (
            <IconButton
              icon={Plus}
              color="highlightText"
              label="Add tag"
              onPress={handleAdd}
            />
          )
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 4 },
});
