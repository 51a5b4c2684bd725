import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { cornerRadius, tones } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { usePalette } from '../../hooks/useTheme';
import type { Action } from './ActionButton';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  tone: keyof typeof ICONS;
  /** Renders nothing without a message. */
  message: string | null | undefined;
  action?: Action;
}

const ICONS = { neutral: Info, warning: TriangleAlert, error: CircleAlert };

export function Banner({ tone, message, action }: Props) {
  const palette = usePalette();
  const { foreground, background } = tones[tone];
  const isError = tone === 'error';
  useAnnouncement(isError ? message : null);

  if (!message) {
    return null;
  }
  return (
    <View style={[styles.banner, { backgroundColor: palette[background] }]}>
      <Icon icon={ICONS[tone]} color={foreground} size={18} />
      <AppText
        role={isError ? 'alert' : undefined}
        variant="message"
        color={foreground}
        style={styles.message}
      >
        {message}
      </AppText>
      {action && (
        <Touchable
          disabled={action.isDisabled || action.isBusy}
          onPress={() => action.onPress()}
          style={styles.action}
        >
          <AppText
            variant="label"
            color={foreground}
            align="right"
            style={styles.actionLabel}
          >
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 12,
    borderRadius: cornerRadius.field,
  },
  message: { flex: 1, paddingVertical: 10 },
  action: { maxWidth: '40%', justifyContent: 'center' },
  actionLabel: { fontWeight: '700' },
});
