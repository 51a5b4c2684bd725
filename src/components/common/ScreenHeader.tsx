import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MIN_TOUCH_SIZE } from '../../constants/theme';
import { toSpokenText } from '../../utils/detailText';
import { AppText } from './AppText';
import { HeaderBackdrop } from './HeaderBackdrop';
import { IconButton } from './IconButton';

interface Props extends PropsWithChildren {
  title: string | ReactElement;
  /** Omit on a tab's first screen, which has a large title instead. */
  onBack?(): void;
  actions?: ReactNode;
}

export function ScreenHeader({ title, onBack, actions, children }: Props) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top + 10 }]}>
      <HeaderBackdrop />
      <View style={styles.titleRow}>
        {onBack && (
          <View style={styles.back}>
            <IconButton
              icon={ChevronLeft}
              color="headerAccent"
              label="Back"
              onPress={onBack}
            />
          </View>
        )}
        <View style={styles.title}>
          {typeof title === 'string' ? (
            <AppText
              role="heading"
              aria-label={toSpokenText(title)}
              variant={onBack ? 'heading' : 'largeTitle'}
              color="headerText"
              numberOfLines={2}
              maxFontSizeMultiplier={1.4}
            >
              {title}
            </AppText>
          ) : (
            title
          )}
        </View>
        {actions}
      </View>
      {children ? <View style={styles.body}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: 20, paddingBottom: 10 },
  titleRow: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  back: { marginLeft: -14, marginRight: -8 },
  title: { flex: 1 },
  body: { paddingTop: 4, paddingBottom: 8 },
});
