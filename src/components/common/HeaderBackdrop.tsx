import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStylesHook } from '../../hooks/useTheme';

/** Fills its parent with the indigo background and its three circles. */
export const HeaderBackdrop = memo(function HeaderBackdropContent() {
  const styles = useStyles();
  return (
    <View style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <View style={[styles.circle, styles.white]} />
      <View style={[styles.circle, styles.violet]} />
      <View style={[styles.circle, styles.cyan]} />
    </View>
  );
});

const useStyles = createStylesHook(palette => ({
  backdrop: {
    overflow: 'hidden',
    backgroundColor: palette.header,
    pointerEvents: 'none',
  },
  circle: { position: 'absolute', aspectRatio: 1, borderRadius: 999 },
  white: {
    width: 200,
    top: -60,
    right: -60,
    backgroundColor: palette.headerCircleWhite,
  },
  violet: {
    width: 180,
    top: 40,
    left: -80,
    backgroundColor: palette.headerCircleViolet,
  },
  cyan: {
    width: 120,
    bottom: -40,
    right: 60,
    backgroundColor: palette.headerCircleCyan,
  },
}));
