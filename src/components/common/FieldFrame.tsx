import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { CONTROL_HEIGHT, cornerRadius } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { FieldError } from './FieldError';

export interface FieldFrameProps {
  label: string;
  isLabelHidden?: boolean;
  /** Shown below the field while there is no error. */
  hint?: string;
  error?: string | null;
}

interface Props extends FieldFrameProps, PropsWithChildren {
  isFocused?: boolean;
}

export function FieldFrame({
  label,
  isLabelHidden,
  hint,
  error,
  isFocused,
  children,
}: Props) {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <AppText aria-hidden variant="label">
          {label}
        </AppText>
      )}
      <View
        style={[
          styles.outline,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
      >
        {children}
      </View>
      <FieldError message={error} />
      {!error && Boolean(hint) && (
        <AppText variant="detail" color="textMuted">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  field: { gap: 6 },
  outline: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 14,
    paddingRight: 4,
    borderWidth: 1.5,
    borderRadius: cornerRadius.field,
    borderColor: palette.fieldOutline,
    backgroundColor: palette.card,
  },
  focused: { borderColor: palette.highlightText },
  invalid: { borderColor: palette.error },
}));
