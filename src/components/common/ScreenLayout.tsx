import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type PropsWithChildren, useContext } from 'react';
import {
  KeyboardAvoidingView,
  RefreshControl,
  ScrollView,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PAGE_PADDING } from '../../constants/theme';
import type { Refresh } from '../../hooks/accounts/useRefresh';
import { createStylesHook, usePalette } from '../../hooks/useTheme';

interface ScreenContentProps extends PropsWithChildren {
  refresh?: Refresh;
}

/** Keeps its children clear of the keyboard and the home bar. */
export function ScreenLayout({ children }: PropsWithChildren) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  return (
    <View
      style={[
        styles.screen,
        !isAboveTabBar && { paddingBottom: insets.bottom },
      ]}
    >
      {/* Edge-to-edge Android does not resize the window, so both pad. */}
      <KeyboardAvoidingView behavior="padding" style={styles.screen}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

export function ScreenContent({ refresh, children }: ScreenContentProps) {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <ScrollView
      // Lets a hardware keyboard scroll a page that has no controls.
      tabIndex={0}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      refreshControl={
        refresh && (
          <RefreshControl
            refreshing={refresh.isRefreshing}
            onRefresh={refresh.startRefresh}
            tintColor={palette.primary}
          />
        )
      }
    >
      {children}
    </ScrollView>
  );
}

export function ScreenFooter({ children }: PropsWithChildren) {
  const styles = useStyles();
  return <View style={styles.footer}>{children}</View>;
}

const useStyles = createStylesHook(palette => ({
  screen: { flex: 1, backgroundColor: palette.page },
  content: { flexGrow: 1, gap: 16, padding: PAGE_PADDING, paddingBottom: 28 },
  footer: {
    gap: 8,
    paddingHorizontal: PAGE_PADDING,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderTopColor: palette.divider,
  },
}));
