import { expect, test } from 'vitest';

import { PALETTES, tint, TONES } from './palette';

const channels = (hex) => hex.match(/\w\w/g).map((pair) => parseInt(pair, 16) / 255);

function over(color, ground) {
  const [r, g, b, alpha = 1] = channels(color);
  return [r, g, b].map((value, at) => value * alpha + channels(ground)[at] * (1 - alpha));
}

function luminance(rgb) {
  const [r, g, b] = rgb.map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b + 0.05;
}

test.each(Object.entries(PALETTES))(
  '%s: every tone is readable on every surface and on its tint',
  (_, colors) => {
    for (const tone of TONES) {
      for (const surface of ['background', 'inset', 'card', 'track']) {
        for (const fill of [colors[surface], tint(colors[tone]).backgroundColor]) {
          const ratio = luminance(channels(colors[tone])) / luminance(over(fill, colors[surface]));
          expect(Math.max(ratio, 1 / ratio), `${tone} on ${surface}`).toBeGreaterThanOrEqual(4.5);
        }
      }
    }
  },
);
