import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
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

export function EmptyState({ icon, tone, title, message, action }: Props) {
  useAnnouncement(tone === 'error' ? `${title}. ${message}` : null);
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size="large" />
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
    </View>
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
