import { type Colors, palettes, radius, webFont } from '@alumni/palette';

function rulesFor({ tones, tabs: _tabs, ...plain }: Colors): string {
  const colors = Object.entries(plain).map(([name, value]) => `--${name}: ${value};`);
  const tints = Object.entries(tones).map(
    ([tone, { ink, fill }]) => `[data-tone='${tone}'] { --ink: ${ink}; --fill: ${fill}; }`,
  );
  return `:root { ${colors.join(' ')} } ${tints.join(' ')}`;
}

const radii = Object.entries(radius).map(([name, value]) => `--radius-${name}: ${value}px;`);

/** The app's palette as CSS variables. An element with `data-tone` gets that tint as `--ink` and `--fill`. */
export const THEME = `:root { --font: ${webFont}; ${radii.join(' ')} } ${rulesFor(palettes.light)}
@media (prefers-color-scheme: dark) { ${rulesFor(palettes.dark)} }`;
