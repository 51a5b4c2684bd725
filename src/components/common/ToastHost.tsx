import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { PAGE_PADDING } from '../../constants/theme';
import { usePalette } from '../../hooks/useTheme';
import { useStoreSelector } from '../../store';
import { selectIsLocked } from '../../store/slices/lock';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Surface } from './Surface';

interface ToastCardProps {
  tone: 'success' | 'error';
  message: string | undefined;
}

/** Clears the tab bar and a screen's main button. */
const BOTTOM_OFFSET = 88;

function ToastCard({ tone, message }: ToastCardProps) {
  const palette = usePalette();
  const isLocked = useStoreSelector(selectIsLocked);
  // A success message can name a payee or an institution.
  if (isLocked && tone === 'success') {
    return null;
  }
  return (
    <Surface
      role="status"
      style={[styles.card, { borderColor: palette[tone] }]}
    >
      <Icon
        icon={tone === 'success' ? CircleCheck : CircleAlert}
        color={tone}
      />
      <AppText variant="label" style={styles.message}>
        {message}
      </AppText>
    </Surface>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1, isVisible }) =>
    isVisible && <ToastCard tone="success" message={text1} />,
  error: ({ text1, isVisible }) =>
    isVisible && <ToastCard tone="error" message={text1} />,
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={insets.bottom + BOTTOM_OFFSET}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginHorizontal: PAGE_PADDING,
    padding: 14,
    borderWidth: 1,
  },
  message: { flexShrink: 1 },
});
