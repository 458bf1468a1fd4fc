import { type Colors, palettes } from '@alumni/palette';

function variables(colors: Colors): string {
  const plain = Object.entries(colors).filter(([, value]) => typeof value === 'string');
  return `:root { ${plain.map(([name, value]) => `--${name}: ${value};`).join(' ')} }`;
}

/** The app's colours as CSS variables. */
export const THEME = `${variables(palettes.light)} @media (prefers-color-scheme: dark) { ${variables(palettes.dark)} }`;
