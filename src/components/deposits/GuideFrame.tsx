import { StyleSheet, View } from 'react-native';
import { createStylesHook } from '../../hooks/useTheme';
import { GUIDE_WIDTH_RATIO } from '../../services/checkCamera';

const LINE_WIDTH = 3;
/** A personal check is 6 by 2.75 inches. */
const CHECK_ASPECT_RATIO = 6 / 2.75;

export function GuideFrame() {
  const styles = useStyles();
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <View style={styles.frame}>
        <View style={[styles.bracket, styles.top, styles.left]} />
        <View style={[styles.bracket, styles.top, styles.right]} />
        <View style={[styles.bracket, styles.bottom, styles.left]} />
        <View style={[styles.bracket, styles.bottom, styles.right]} />
      </View>
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  overlay: {
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  frame: {
    width: `${GUIDE_WIDTH_RATIO * 100}%`,
    aspectRatio: CHECK_ASPECT_RATIO,
  },
  bracket: {
    position: 'absolute',
    width: 28,
    height: 28,
    borderColor: palette.headerAccent,
  },
  top: { top: 0, borderTopWidth: LINE_WIDTH },
  bottom: { bottom: 0, borderBottomWidth: LINE_WIDTH },
  left: { left: 0, borderLeftWidth: LINE_WIDTH },
  right: { right: 0, borderRightWidth: LINE_WIDTH },
}));
