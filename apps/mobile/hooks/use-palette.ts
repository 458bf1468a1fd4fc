import { palettes, type Colors, type Scheme } from '@alumni/palette';
import { StyleSheet, useColorScheme } from 'react-native';

export function useScheme(): Scheme {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

export function usePalette(): Colors {
  return palettes[useScheme()];
}

/** Builds a style sheet once for each scheme, and returns the hook that picks between them. */
export function paletteStyles<T extends StyleSheet.NamedStyles<T>>(build: (colors: Colors) => T): () => T {
  const sheets = {
    light: StyleSheet.create(build(palettes.light)),
    dark: StyleSheet.create(build(palettes.dark)),
  };
  return function useStyles() {
    return sheets[useScheme()];
  };
}
