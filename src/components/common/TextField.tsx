import { type ReactNode, type Ref, useContext, useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { textVariants } from '../../constants/theme';
import { RecordActivityContext } from '../../hooks/session/useIdleTimeout';
import { createStylesHook, usePalette } from '../../hooks/useTheme';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';

export interface TextFieldProps
  extends FieldFrameProps, Omit<TextInputProps, 'style'> {
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export interface ControlledTextFieldProps extends TextFieldProps {
  value: string;
  onChangeText(text: string): void;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  leading,
  trailing,
  onChangeText,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const palette = usePalette();
  const recordActivity = useContext(RecordActivityContext);
  const [isFocused, setIsFocused] = useState(false);

  return (
    <FieldFrame
      label={label}
      isLabelHidden={isLabelHidden}
      hint={hint}
      error={error}
      isFocused={isFocused}
    >
      {leading}
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={2}
        placeholderTextColor={palette.textMuted}
        style={[styles.input, inputProps.multiline && styles.multiline]}
        onChangeText={text => {
          recordActivity();
          onChangeText?.(text);
        }}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...inputProps}
      />
      {trailing}
    </FieldFrame>
  );
}

const useStyles = createStylesHook(palette => ({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingLeft: 0,
    paddingRight: 10,
    paddingVertical: 12,
    fontSize: textVariants.body.fontSize,
    color: palette.text,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
}));
