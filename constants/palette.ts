const dark = {
  background: '#0A0A0F',
  /** A surface inside a card. */
  inset: '#0D0D16',
  card: '#111118',
  /** Segmented controls and inputs. */
  track: '#12121A',
  border: '#1E1E2A',
  borderStrong: '#34344A',
  skeleton: '#1E1E28',
  scrim: '#0000008C',
  glass: '#16161CB8',
  glassBorder: '#FFFFFF1A',
  shadow: '#00000040',

  text: '#E0E0F0',
  muted: '#A6A6B8',
  dim: '#8C8C9E',
  accent: '#00C087',
  onAccent: '#0A0A0F',
  /** Korea's convention: red is up and blue is down. */
  rise: '#FF6B6B',
  fall: '#4D9FFF',
  attention: '#FF8C00',
  danger: '#E0A0A0',

  /** Candles and pattern drawings are not text, so they can be brighter than their tones. */
  candleRise: '#F4555A',
  candleFall: '#3F8FF5',
  drawnCompleted: '#14E0A2',
  drawnForming: '#FFA12E',
  /** Indicator lines, which also colour their legends. */
  lineGold: '#D9C36A',
  lineViolet: '#A98BF5',
  linePink: '#F08CC8',
  lineTeal: '#5CC2D6',
};

export type Palette = Record<keyof typeof dark, string>;

const light: Palette = {
  background: '#F5F5F9',
  inset: '#F5F5F9',
  card: '#FFFFFF',
  track: '#FFFFFF',
  border: '#E0E0EA',
  borderStrong: '#C2C2D0',
  skeleton: '#E4E4EC',
  scrim: '#00000073',
  glass: '#FFFFFFC7',
  glassBorder: '#14141C1A',
  shadow: '#14141C1F',

  text: '#14141C',
  muted: '#4E4E5E',
  dim: '#646474',
  accent: '#007552',
  onAccent: '#FFFFFF',
  rise: '#BE2431',
  fall: '#195EC6',
  attention: '#9C4D00',
  danger: '#B3261E',

  candleRise: '#E5303E',
  candleFall: '#2272E8',
  drawnCompleted: '#009668',
  drawnForming: '#E07400',
  lineGold: '#857000',
  lineViolet: '#7443D6',
  linePink: '#B82C82',
  lineTeal: '#0B7488',
};

export type ColorScheme = 'light' | 'dark';
export const PALETTES: Record<ColorScheme, Palette> = { light, dark };

/** The colours that text, icons and tints come in. Each keeps a contrast of 4.5 on its own tint. */
export const TONES = ['text', 'muted', 'dim', 'accent', 'rise', 'fall', 'attention', 'danger'] as const;
export type Tone = (typeof TONES)[number];

/** A tone's middle strength: a faint fill inside a firmer border. */
export function tint(color: string): { backgroundColor: string; borderColor: string } {
  return { backgroundColor: `${color}17`, borderColor: `${color}42` };
}

export function toneOfChange(change: number): Tone {
  if (change === 0) return 'muted';
  return change > 0 ? 'rise' : 'fall';
}

export const DIRECTION_TONES = { bull: 'rise', bear: 'fall', either: 'muted' } as const satisfies Record<
  string,
  Tone
>;
