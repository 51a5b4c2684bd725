import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface Props extends TextFieldProps {
  value: string;
  onChangeText(text: string): void;
}

export function SearchField(props: Props) {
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
