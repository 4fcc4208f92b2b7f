import type { figures as source } from '@/locales/ko/figures';
import type { Translation } from '@/locales/types';

export const figures = {
  'figure.days': '{value} trading days',
  'figure.heightPct': '{value}% tall',
  'figure.touches': '{value} line touches',
  'figure.lowsApartPct': 'Lows {value}% apart',
  'figure.highsApartPct': 'Highs {value}% apart',
  'figure.shouldersApartPct': 'Shoulders {value}% apart',
  'figure.priorFallPct': 'After a {value}% fall',
  'figure.priorRisePct': 'After a {value}% rise',
} satisfies Translation<typeof source>;
