import memoize from 'lodash/memoize';
import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { type Palette, palettes } from '../constants/theme';

type ThemeName = keyof typeof palettes;

/** A context, so that each text and icon needs no `Appearance` listener. */
export const ThemeNameContext = createContext<ThemeName>('light');

export function useThemeName(): ThemeName {
  return useContext(ThemeNameContext);
}

export function usePalette(): Palette {
  return palettes[useThemeName()];
}

/** Returns a hook for the current palette's stylesheet, built on first use. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (palette: Palette) => Styles,
) {
  const getStylesheet = memoize((themeName: ThemeName) =>
    StyleSheet.create(defineStyles(palettes[themeName])),
  );
  return function useStyles() {
    return getStylesheet(useThemeName());
  };
}
