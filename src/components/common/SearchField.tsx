import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { type ControlledTextFieldProps, TextField } from './TextField';

export function SearchField(props: ControlledTextFieldProps) {
  return (
    <TextField
      isLabelHidden
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon icon={Search} color="textMuted" />}
      trailing={
        props.value !== '' && (
          <IconButton
            icon={X}
            color="textMuted"
            label="Clear"
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
