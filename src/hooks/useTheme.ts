import { StyleSheet, useColorScheme } from 'react-native';
import { type Palette, palettes } from '../constants/theme';

export function useThemeName(): keyof typeof palettes {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

export function usePalette(): Palette {
  return palettes[useThemeName()];
}

/** Builds a stylesheet per palette and returns a hook for the current one. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (palette: Palette) => Styles,
) {
  const stylesheets = {
    light: StyleSheet.create(defineStyles(palettes.light)),
    dark: StyleSheet.create(defineStyles(palettes.dark)),
  };
  return function useStyles() {
    return stylesheets[useThemeName()];
  };
}
