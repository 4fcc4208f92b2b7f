import dayjs from 'dayjs';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';

import { project, type DateTick } from '@/components/chart/geometry';
import { Text } from '@/components/ui/Text';
import { useText } from '@/contexts/LanguageContext';
import { formatMonthDay } from '@/utils/format';

import { labelWidth, useLabelSize } from './labelSize';
import { Pinned } from './Pinned';
import { pinnedAt, type Place } from './pinning';
import type { Stage } from './stage';
import { useMirrored } from './useMirrored';

export const DATE_AXIS_HEIGHT = 24;

const MONTH_FORMATS = { ko: 'M월', en: 'MMM' } as const;

const Tick = memo(function Tick({ stage, bar, date, months }: DateTick & { stage: Stage }) {
  const { timeline } = stage;
  const { language } = useText();
  const startsYear = months === 12;
  const label =
    months < 1 ? formatMonthDay(date) : dayjs(date).format(startsYear ? 'YYYY' : MONTH_FORMATS[language]);
  const width = labelWidth(label, useLabelSize().digitWidth);
  const place = (): Place => {
    'worklet';
    const left = project(timeline.get().x, bar) - width / 2;
    return pinnedAt(left, 0, left >= 0);
  };
  return (
    <Pinned place={place} style={{ width, height: DATE_AXIS_HEIGHT, alignItems: 'center' }}>
      <Text variant={startsYear ? 'badge' : 'caption'} tone={startsYear ? 'muted' : 'dim'}>
        {label}
      </Text>
    </Pinned>
  );
});

export function DateAxis({ stage }: { stage: Stage }): ReactNode {
  const { timeline } = stage;
  const ticks = useDerivedValue(() => timeline.get().ticks);
  return (
    <View style={{ height: DATE_AXIS_HEIGHT }}>
      {useMirrored(ticks, []).map((tick) => (
        <Tick key={tick.date} stage={stage} {...tick} />
      ))}
    </View>
  );
}
