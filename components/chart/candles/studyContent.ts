import type { Extent } from '@/components/chart/geometry';
import type { Palette } from '@/constants/palette';
import type { Study } from '@/hooks/useChartStudies';
import { MACD, RSI, RSI_LIMITS } from '@/hooks/useIndicators';
import type { Translate } from '@/locales/translate';
import type { Language } from '@/locales/types';
import { formatCompact, formatNumber } from '@/utils/format';

import type { LegendItem } from './PaneLegend';
import type { Plot, TwoSided } from './plot';

export type PaneStudy = Exclude<Study, 'bollinger'>;

/** What a pane under the candles holds. */
export interface StudyContent {
  legend: LegendItem[];
  lines: Required<LegendItem>[];
  columns?: TwoSided;
  /** Values that the axis always covers. */
  covers: Extent;
  /** The edges of a shaded zone, which replace the usual ticks. */
  zone?: number[];
  format: (value: number) => string;
}

const ZERO = { low: 0, high: 0 };

/** Under this price, MACD is a few won and needs decimals. */
const FINE_MACD_BELOW = 10_000;

export function contentOf(
  study: PaneStudy,
  plot: Plot,
  colors: Palette,
  t: Translate,
  language: Language,
): StudyContent {
  const name = t(`chart.study.${study}`);
  if (study === 'volume') {
    return {
      legend: [{ label: name, color: colors.muted, values: plot.volume }],
      lines: [],
      columns: plot.volumeColumns,
      covers: ZERO,
      format: (shares) => formatCompact(Math.max(0, Math.round(shares)), language),
    };
  }
  if (study === 'rsi') {
    const lines = [{ label: `${name}(${RSI.rsiDays})`, color: colors.lineViolet, values: plot.lines.rsi }];
    const [low, high] = RSI_LIMITS;
    const format = (value: number): string => formatNumber(value, Number.isInteger(value) ? 0 : 1);
    return { legend: lines, lines, covers: { low, high }, zone: RSI_LIMITS, format };
  }
  const lines = [
    { label: `${name}(${Object.values(MACD)})`, color: colors.lineTeal, values: plot.lines.macd },
    { label: t('chart.macdSignal'), color: colors.lineGold, values: plot.lines.macdSignal },
  ];
  const isFine = Math.max(...plot.bars.close) < FINE_MACD_BELOW;
  const format = (value: number): string => formatNumber(value, isFine && !Number.isInteger(value) ? 1 : 0);
  return { legend: lines, lines, columns: plot.macdColumns, covers: ZERO, format };
}
