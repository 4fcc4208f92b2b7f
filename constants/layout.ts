export const RADIUS = {
  badge: 6,
  chip: 8,
  track: 10,
  card: 12,
  hero: 14,
  sheet: 16,
  bar: 22,
} as const;

export const SPACE = {
  gutter: 16,
  cardPadding: 14,
  heroPadding: 16,
  betweenCards: 10,
  betweenSections: 16,
} as const;

/** The smallest side of anything that can be tapped. */
export const TOUCH_TARGET = 44;

export const PRESSED_OPACITY = 0.72;
export const DISABLED_OPACITY = 0.45;

export const TAB_BAR = { height: 64, side: 14, bottom: 10 } as const;

/** Content is centred at this width on tablets and in desktop browsers. */
export const MAX_CONTENT_WIDTH = 640;
