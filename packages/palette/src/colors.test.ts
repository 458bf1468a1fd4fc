import { describe, expect, it } from 'vitest';
import { palettes } from './colors';

function luminance(hex: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(hex.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4);
  }, 0);
}

function contrast(a: string, b: string) {
  const levels = [luminance(a), luminance(b)];
  return (Math.max(...levels) + 0.05) / (Math.min(...levels) + 0.05);
}

it('measures contrast as WCAG defines it', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrast('#777777', '#FFFFFF')).toBeCloseTo(4.48, 2);
});

describe.each(Object.entries(palettes))('%s colours', (_scheme, colors) => {
  const surfaces = [colors.ground, colors.card, colors.inset];
  const tints = [...Object.values(colors.tones), ...Object.values(colors.tabs)];
  const inks = [colors.text, colors.quiet, colors.accent, colors.danger, ...tints.map(({ ink }) => ink)];

  it.each([
    ...inks.flatMap((ink) => surfaces.map((surface) => [ink, surface])),
    ...tints.flatMap(({ ink, fill }) => [
      [ink, fill],
      [colors.text, fill],
    ]),
    [colors.onAccent, colors.accent],
    [colors.onDanger, colors.danger],
  ])('text in %s is readable on %s', (ink, surface) => {
    expect(contrast(ink, surface)).toBeGreaterThanOrEqual(4.5);
  });

  it.each([colors.outline, colors.star])('the mark %s stands out on a card and the ground', (mark) => {
    expect(contrast(mark, colors.card)).toBeGreaterThanOrEqual(3);
    expect(contrast(mark, colors.ground)).toBeGreaterThanOrEqual(3);
  });
});
