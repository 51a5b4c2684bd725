import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { usePalette } from '../../hooks/useTheme';
import { AppText } from './AppText';

interface Props {
  size: number;
}

/** The same drawing as assets/mark.svg. */
export function BrandMark({ size }: Props) {
  const palette = usePalette();
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Path
        d="M2.5 5.5C9 1.5 10 13.4 17 13.4M2.5 12C7.5 8.8 11.5 13.4 17 13.4Q19.5 13.4 21.5 12M2.5 18.5C9 22 10.5 13.4 17 13.4"
        fill="none"
        stroke={palette.headerAccent}
        strokeWidth={2}
        strokeLinecap="round"
      />
    </Svg>
  );
}

export function Wordmark() {
  return (
    <View style={styles.wordmark}>
      <BrandMark size={28} />
      <AppText
        role="heading"
        variant="title"
        color="headerText"
        maxFontSizeMultiplier={1}
      >
        Tributary
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  wordmark: { flexDirection: 'row', alignItems: 'center', gap: 8 },
});
