import type { LucideIcon } from 'lucide-react-native';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Tone } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useWindowSize } from '../../hooks/useWindowSize';
import { type Action, ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { IconTile } from './IconTile';

interface Props {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message: string;
  action?: Action;
}

/** Scrolls when it fills a screen that is too short for it. */
export function EmptyState({ icon, tone, title, message, action }: Props) {
  const { isShort } = useWindowSize();
  useAnnouncement(tone === 'error' ? `${title}. ${message}` : null);
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
    >
      <IconTile icon={icon} tone={tone} size={isShort ? 'medium' : 'large'} />
      <AppText
        role="heading"
        variant="heading"
        align="center"
        style={styles.spaced}
      >
        {title}
      </AppText>
      <AppText color="textSecondary" align="center">
        {message}
      </AppText>
      {action && (
        <View style={[styles.action, styles.spaced]}>
          <ActionButton {...action} />
        </View>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: 16,
  },
  spaced: { marginTop: 10 },
  action: { minWidth: 200, maxWidth: '100%' },
});
