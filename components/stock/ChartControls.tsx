import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';

import { FEWEST_BARS, zoomViewport } from '@/components/chart/geometry';
import { Live } from '@/components/chart/parts/Live';
import { useMirrored } from '@/components/chart/parts/useMirrored';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useText } from '@/contexts/LanguageContext';
import { STUDIES } from '@/hooks/useChartStudies';

import type { StockChart } from './useStockChart';

const ZOOM_STOPS = [60, 90, 120, 180, 250];

export function StudyChips({ chart: { studies } }: { chart: StockChart }): ReactNode {
  const { t } = useText();
  return (
    <ChipRow>
      {STUDIES.map((study) => (
        <Chip
          key={study}
          role="switch"
          style={styles.chip}
          label={t(`chart.study.${study}`)}
          selected={studies.shown.includes(study)}
          aria-checked={studies.shown.includes(study)}
          onPress={() => studies.toggle(study)}
        />
      ))}
    </ChipRow>
  );
}

export function ZoomButtons({ chart: { viewport, cursor } }: { chart: StockChart }): ReactNode {
  const { t } = useText();
  const { current, destination, total, glideTo } = viewport;
  const shown = useDerivedValue(() => Math.min(total, Math.round(current.get().count)));
  const limits = useDerivedValue(() => [current.get().count <= FEWEST_BARS, current.get().count >= total]);
  const [isClosest, isWidest] = useMirrored(limits, [false, false]);

  const zoom = (way: 'in' | 'out'): void => {
    const count = Math.round(destination.get().count);
    const next =
      way === 'in' ? ZOOM_STOPS.findLast((stop) => stop < count) : ZOOM_STOPS.find((stop) => stop > count);
    cursor.set(null);
    glideTo(zoomViewport(current.get(), next ?? count, 1, total));
  };
  return (
    <Row gap={0}>
      <IconButton
        icon="remove-circle-outline"
        label={t('chart.zoomOut')}
        disabled={isWidest}
        onPress={() => zoom('out')}
      />
      <Text testID="chart-range" variant="badge" tone="muted" style={styles.count}>
        <Live value={shown} format={(count) => t('chart.days', { count })} />
      </Text>
      <IconButton
        icon="add-circle-outline"
        label={t('chart.zoomIn')}
        disabled={isClosest}
        onPress={() => zoom('in')}
      />
    </Row>
  );
}

export function ChartCaption({ date }: { date: string }): ReactNode {
  const { t } = useText();
  return (
    <View style={styles.caption}>
      <Text variant="caption" tone="dim">
        {t('chart.adjusted')}
      </Text>
      <Text variant="caption" tone="dim">
        {t('data.asOf', { date })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { flexGrow: 1 },
  count: { minWidth: 36, textAlign: 'center' },
  caption: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, columnGap: 8 },
});
