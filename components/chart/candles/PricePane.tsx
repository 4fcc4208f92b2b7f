import { useMemo, type ReactNode } from 'react';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';

import {
  invert,
  niceTicks,
  project,
  spreadLabels,
  type Frame,
  type Marker,
} from '@/components/chart/geometry';
import { useLabelSize } from '@/components/chart/parts/labelSize';
import { Pane } from '@/components/chart/parts/Pane';
import { SeriesLine } from '@/components/chart/parts/SeriesLine';
import type { Stage } from '@/components/chart/parts/stage';
import { toneOfChange } from '@/constants/palette';
import { useTheme } from '@/contexts/ThemeContext';
import { BOLLINGER } from '@/hooks/useIndicators';
import { formatNumber } from '@/utils/format';

import { LEVELS, toneOfLevel, type Focus } from './focus';
import { Markers } from './Markers';
import { Notes } from './Notes';
import { PaneLegend, type LegendItem } from './PaneLegend';
import type { Plot } from './plot';
import { PriceTag } from './PriceTag';
import { Bands, Candles } from './series';
import { Shade } from './Shade';
import { SignalLayer } from './SignalLayer';
import { averagesFor } from './usePriceFrame';

const AVERAGE_COLORS = { ma5: 'linePink', ma20: 'lineGold', ma60: 'lineViolet', ma120: 'muted' } as const;
const POINTS_A_TICK = 36;

interface Props {
  stage: Stage;
  frame: DerivedValue<Frame>;
  markers: DerivedValue<Marker[]>;
  plot: Plot;
  focus?: Focus;
  hasBands: boolean;
  height: number;
}

export function PricePane({
  stage,
  frame,
  markers,
  plot: { bars, lines },
  focus,
  hasBands,
  height,
}: Props): ReactNode {
  const { colors } = useTheme();
  const tagHeight = useLabelSize().height + 1;
  const averages = averagesFor(focus);
  const legend: LegendItem[] = averages.map((name) => ({
    label: name.toUpperCase(),
    color: colors[AVERAGE_COLORS[name]],
    values: focus?.needsAllAverages ? undefined : lines[name],
  }));
  if (hasBands) legend.push({ label: `BB(${Object.values(BOLLINGER)})`, color: colors.lineTeal });

  const tags = useMemo(() => {
    const [close, before = close] = bars.close.slice(-2).reverse();
    const levels = LEVELS.flatMap((level) =>
      focus?.levels
        ? [{ price: focus.levels[level], tone: toneOfLevel(level, focus.state), outlined: true }]
        : [],
    );
    return [...levels, { price: close, tone: toneOfChange(close - before), outlined: false }];
  }, [bars, focus]);
  const places = useDerivedValue(() => {
    const wanted = tags.map((tag) => project(frame.get().y, tag.price));
    return spreadLabels(wanted, tagHeight, height);
  });
  const ticks = useDerivedValue(() => {
    const { y } = frame.get();
    return niceTicks(
      { low: Math.max(1, invert(y, height)), high: invert(y, 0) },
      Math.ceil(height / POINTS_A_TICK),
      1,
    );
  });

  const labels = (
    <>
      <PaneLegend cursor={stage.cursor} items={legend} format={formatNumber} />
      <Notes frame={frame} markers={markers} bars={bars} focus={focus} width={stage.width} height={height} />
      {tags.map((tag, at) => (
        <PriceTag key={at} stage={stage} places={places} position={at} {...tag} />
      ))}
      <Markers markers={markers} selectedId={focus?.id} />
    </>
  );
  return (
    <Pane
      testID="pane-price"
      {...{ stage, frame, ticks, height, labels }}
      top={0}
      tags={places}
      format={formatNumber}
    >
      {focus?.days && <Shade frame={frame} days={focus.days} height={height} />}
      {hasBands && <Bands frame={frame} upper={lines.bollingerUpper} lower={lines.bollingerLower} />}
      {averages.map((name) => (
        <SeriesLine
          key={name}
          frame={frame}
          values={lines[name]}
          color={colors[AVERAGE_COLORS[name]]}
          opacity={0.7}
        />
      ))}
      <Candles frame={frame} bars={bars} />
      {focus && <SignalLayer key={focus.id} frame={frame} focus={focus} bars={bars} width={stage.width} />}
    </Pane>
  );
}
