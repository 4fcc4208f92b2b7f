import { useTextGrowth } from '@/hooks/useTextGrowth';

interface LabelSize {
  height: number;
  digitWidth: number;
}

/** A chart's labels are placed before any text is laid out, so their size is estimated. */
export function useLabelSize(): LabelSize {
  const scale = useTextGrowth();
  return { height: Math.round(17 * scale), digitWidth: 7 * scale };
}

/** The width of a label with its padding. Separators are narrow and Hangul is wide. */
export function labelWidth(text: string, digitWidth: number): number {
  const count = (characters: RegExp): number => text.match(characters)?.length ?? 0;
  return (
    Math.ceil(
      (text.length - 0.5 * count(/[,. il]/g) - 0.08 * count(/[a-z]/g) + 0.5 * count(/[가-힣%M]/g)) *
        digitWidth,
    ) + 10
  );
}
