import { describe, expect, test } from 'vitest';

import { DARK_PALETTE, GRADIENT_COLORS, LIGHT_PALETTE } from '../../src/theme/colors';

// axe cannot measure text over the gradient backdrop, so the palette is checked directly.
function computeLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(...colors) {
  const [darker, lighter] = colors.map(computeLuminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

describe.each([LIGHT_PALETTE, DARK_PALETTE])('$scheme palette', (palette) => {
  const surfaces = [palette.page, palette.wash, palette.card, palette.field];

  test.each(['text', 'quiet', 'link', 'success', 'danger', 'warning'])(
    '%s has 4.5:1 contrast on every surface',
    (tone) => {
      for (const surface of [...surfaces, palette.tints[tone] ?? palette.card]) {
        expect(computeContrast(palette[tone], surface)).toBeGreaterThanOrEqual(4.5);
      }
    },
  );

  test('control outlines have 3:1 contrast on every surface', () => {
    for (const surface of surfaces)
      expect(computeContrast(palette.controlBorder, surface)).toBeGreaterThanOrEqual(3);
  });
});

test.each(GRADIENT_COLORS)('white text has 4.5:1 contrast on %s', (color) => {
  expect(computeContrast('#FFFFFF', color)).toBeGreaterThanOrEqual(4.5);
});
