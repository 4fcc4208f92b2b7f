/** The mark: a double bottom breaking out through its neckline. */
export const LOGO = {
  size: 48,
  neckline: { d: 'M3 21H45', strokeWidth: 2, strokeDasharray: '2.5 4.08' },
  price: { d: 'M5 13L14 39L22.5 21L31 39L41.5 9', strokeWidth: 4.5 },
  breakout: { cx: 41.5, cy: 9, r: 4.5 },
} as const;
