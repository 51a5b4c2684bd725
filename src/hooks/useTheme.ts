import memoize from 'lodash/memoize';
import { StyleSheet, useColorScheme } from 'react-native';
import { type Palette, palettes } from '../constants/theme';

export function useThemeName(): keyof typeof palettes {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

export function usePalette(): Palette {
  return palettes[useThemeName()];
}

/** Returns a hook for the current palette's stylesheet, built on first use. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (palette: Palette) => Styles,
) {
  const getStylesheet = memoize((themeName: keyof typeof palettes) =>
    StyleSheet.create(defineStyles(palettes[themeName])),
  );
  return function useStyles() {
    return getStylesheet(useThemeName());
  };
}
