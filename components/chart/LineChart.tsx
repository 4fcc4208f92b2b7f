import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { flex, Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useText } from '@/contexts/LanguageContext';

import { LinePlot } from './LinePlot';
import { alignSeries, type AlignedSeries, type LineSeries } from './lineSeries';
import { Measured } from './parts/Measured';
import { usePointedBar, type Cursor, type Stage } from './parts/stage';
import { useMirrored } from './parts/useMirrored';
import { FIGURES_REST_MS } from './parts/usePaced';

interface Props {
  /** The first is drawn boldest. A single one gets an area under it; several get a legend. */
  series: LineSeries[];
  formatValue: (value: number) => string;
  height?: number;
}

/** Each series' value on the day under the crosshair, or its latest. */
function Legend({
  series,
  formatValue,
  dates,
  cursor,
}: Props & { dates: string[]; cursor: Stage['cursor'] }): ReactNode {
  const bar = usePointedBar(cursor);
  const day = dates[useMirrored(bar, null, FIGURES_REST_MS) ?? dates.length - 1];
  return series.map(({ label, points, color }, at) => {
    const point = points.findLast(({ date }) => date <= day);
    return (
      <Row key={at} testID="line-legend">
        <View style={[styles.swatch, { backgroundColor: color }]} />
        <Text variant="secondary" tone="muted" numberOfLines={1} style={flex.fill}>
          {point && point.date !== day ? `${label} (${point.date})` : label}
        </Text>
        <Text variant="control">{point && formatValue(point.close)}</Text>
      </Row>
    );
  });
}

function Lines({ series, formatValue, height = 170, ...aligned }: Props & AlignedSeries): ReactNode {
  const { t } = useText();
  const cursor = useSharedValue<Cursor | null>(null);
  const summary = series.map(({ label, points }) => {
    const [first, last] = [points[0], points[points.length - 1]];
    const values = { first: formatValue(first.close), last: formatValue(last.close) };
    return t('chart.lineSummary', { name: label, from: first.date, to: last.date, ...values });
  });
  return (
    <View style={styles.chart}>
      {series.length > 1 && (
        <Legend series={series} formatValue={formatValue} dates={aligned.dates} cursor={cursor} />
      )}
      <Measured style={{ height }}>
        {(size) => (
          <LinePlot
            {...aligned}
            {...size}
            colors={series.map((line) => line.color)}
            cursor={cursor}
            format={formatValue}
            summary={summary.join(' ')}
          />
        )}
      </Measured>
    </View>
  );
}

/** Closes over time, as wide as its parent, with axes and a crosshair that follows the first series. */
export function LineChart({ series, ...rest }: Props): ReactNode {
  const drawn = useMemo(() => series.filter(({ points }) => points.length > 0), [series]);
  const aligned = useMemo(() => alignSeries(drawn), [drawn]);
  const { dates } = aligned;
  // A crosshair belongs to the days that it was set on.
  return (
    dates.length > 0 && <Lines key={`${dates[0]}+${dates.length}`} series={drawn} {...aligned} {...rest} />
  );
}

const styles = StyleSheet.create({
  chart: { gap: 4 },
  swatch: { width: 12, height: 3, borderRadius: 2 },
});
