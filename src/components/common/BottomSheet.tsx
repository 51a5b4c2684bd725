import { type PropsWithChildren, useContext, useEffect, useState } from 'react';
import {
  Animated,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { cornerRadius, PAGE_PADDING } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { IsBehindLockContext } from '../session/IsBehindLockContext';
import { PrivacyCover } from '../session/PrivacyCover';
import { AppText } from './AppText';

interface Props extends PropsWithChildren {
  title: string;
  /** Set when `children` draw the title themselves. */
  isTitleHidden?: boolean;
  onClose(): void;
}

const SLIDE_DISTANCE = 160;
const SLIDE_DURATION_MS = 180;

/** Open while mounted. Closes on the scrim, Android Back and the escape gesture. */
export function BottomSheet({
  title,
  isTitleHidden,
  onClose,
  children,
}: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isBehindLock = useContext(IsBehindLockContext);
  const [translateY] = useState(() => new Animated.Value(SLIDE_DISTANCE));

  useEffect(() => {
    Animated.timing(translateY, {
      toValue: 0,
      duration: SLIDE_DURATION_MS,
      useNativeDriver: true,
    }).start();
  }, [translateY]);

  // A modal is its own native window, above the lock and the app's cover.
  return (
    <Modal
      aria-label={title}
      visible={!isBehindLock}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { paddingTop: insets.top }]}
      >
        <Pressable
          role="button"
          aria-label="Close"
          onPress={() => onClose()}
          style={styles.closeArea}
        />
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { transform: [{ translateY }] }]}
        >
          <View style={styles.handle} />
          <ScrollView
            bounces={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.content,
              { paddingBottom: insets.bottom + PAGE_PADDING },
            ]}
          >
            {!isTitleHidden && (
              <AppText role="heading" variant="heading" align="center">
                {title}
              </AppText>
            )}
            {children}
          </ScrollView>
        </Animated.View>
      </KeyboardAvoidingView>
      <PrivacyCover />
    </Modal>
  );
}

const useStyles = createStylesHook(palette => ({
  scrim: { flex: 1, backgroundColor: palette.scrim },
  closeArea: { flexGrow: 1, minHeight: 44 },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: cornerRadius.sheet,
    borderTopRightRadius: cornerRadius.sheet,
    backgroundColor: palette.page,
    // In the dark palette, the scrim alone leaves the edge invisible.
    boxShadow: `0 -1px 0 ${palette.divider}`,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: 10,
    borderRadius: 2,
    backgroundColor: palette.fieldOutline,
  },
  content: { gap: 14, padding: PAGE_PADDING },
}));
