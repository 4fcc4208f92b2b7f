// `npm run icons`: draws the app's icons and splash marks from its logo.
import { writeFileSync } from 'node:fs';
import { Resvg } from '@resvg/resvg-js';

import { LOGO } from '@/constants/logo';
import { PALETTES, type Palette } from '@/constants/palette';

interface Picture {
  pixels: number;
  /** The logo's side as a share of the picture's. */
  share: number;
  colors: Pick<Palette, 'accent' | 'muted'>;
  ground?: string;
}

const { dark, light } = PALETTES;

/** Android may crop an icon to a circle 61% of its side across, and a splash mark to the circle within it. */
const ADAPTIVE_SHARE = 0.45;
const SPLASH_SHARE = 0.7;

const PICTURES: Record<string, Picture> = {
  icon: { pixels: 1024, share: 0.7, colors: dark, ground: dark.background },
  'adaptive-icon': { pixels: 1024, share: ADAPTIVE_SHARE, colors: dark },
  'monochrome-icon': { pixels: 1024, share: ADAPTIVE_SHARE, colors: { accent: 'white', muted: 'white' } },
  favicon: { pixels: 96, share: 0.86, colors: dark, ground: dark.background },
  'splash-dark': { pixels: 1024, share: SPLASH_SHARE, colors: dark },
  'splash-light': { pixels: 1024, share: SPLASH_SHARE, colors: light },
};

function draw({ pixels, share, colors, ground }: Picture): Buffer {
  const { size, neckline, price, breakout } = LOGO;
  const side = size / share;
  const corner = (size - side) / 2;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}"
      viewBox="${corner} ${corner} ${side} ${side}" fill="none" stroke-linecap="round" stroke-linejoin="round">
    <path d="${neckline.d}" stroke="${colors.muted}" stroke-width="${neckline.strokeWidth}"
      stroke-dasharray="${neckline.strokeDasharray}"/>
    <path d="${price.d}" stroke="${colors.accent}" stroke-width="${price.strokeWidth}"/>
    <circle cx="${breakout.cx}" cy="${breakout.cy}" r="${breakout.r}" fill="${colors.accent}"/>
  </svg>`;
  return new Resvg(svg, { background: ground, font: { loadSystemFonts: false } }).render().asPng();
}

for (const [name, picture] of Object.entries(PICTURES)) {
  writeFileSync(`assets/images/${name}.png`, draw(picture));
}
