import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import type { TagInput } from '../../hooks/history/useTagInput';
import { Chip, ChipGroup } from '../common/Chip';
import { IconButton } from '../common/IconButton';
import { SectionCaption } from '../common/SectionCaption';
import { TextField } from '../common/TextField';

interface Props {
  input: TagInput;
  isQueued: boolean;
}

export function TagEditor({ input, isQueued }: Props) {
  const handleAdd = () => input.addTags(input.text);
  return (
    <View style={styles.section}>
      <SectionCaption
        title="Tags"
        trailingText={isQueued ? 'Saved on this phone' : undefined}
      />
      <ChipGroup>
        {input.tags.map(tag => (
          <Chip
            key={tag}
            label={tag}
            isRemovable
            onPress={() => input.removeTag(tag)}
          />
        ))}
      </ChipGroup>
      <TextField
        label="Add a tag"
        isLabelHidden
        placeholder="Add a tag"
        autoCapitalize="none"
        enterKeyHint="done"
        value={input.text}
        error={input.errorMessage}
        onChangeText={input.changeText}
        onSubmitEditing={handleAdd}
        trailing={
          input.isDirty && (
            <IconButton
              icon={Plus}
              color="highlightText"
              label="Add tag"
              onPress={handleAdd}
            />
          )
        }
      />
      <ChipGroup>
        {input.suggestions.map(tag => (
          <Chip
            key={tag}
            icon={Plus}
            label={tag}
            onPress={() => input.addTags(tag)}
          />
        ))}
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 4 },
});
