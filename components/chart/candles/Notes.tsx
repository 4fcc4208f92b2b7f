import { memo, useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAnimatedStyle, useDerivedValue, type DerivedValue } from 'react-native-reanimated';

import {
  layOutNotes,
  rangeOf,
  type Box,
  type Frame,
  type Marker,
  type Note,
} from '@/components/chart/geometry';
import { Pinned, pinnedAt } from '@/components/chart/parts/Pinned';
import { labelWidth, useLabelSize } from '@/components/chart/parts/stage';
import { useMirrored } from '@/components/chart/parts/useMirrored';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/constants/palette';
import { useText } from '@/contexts/LanguageContext';
import { useTheme } from '@/contexts/ThemeContext';
import { formatNumber } from '@/utils/format';

import { LEVELS, toneOfLevel, type Focus } from './focus';
import type { Plot } from './plot';

interface NoteProps {
  boxes: DerivedValue<(Box | null)[]>;
  position: number;
  width: number;
  /** Hides the line that the note lies on. */
  opaque?: boolean;
  children: ReactNode;
}

function PlacedNote({ boxes, position, width, opaque, children }: NoteProps): ReactNode {
  const { colors } = useTheme();
  const place = useAnimatedStyle(() => {
    const box = boxes.get()[position];
    return pinnedAt(box?.left ?? 0, box?.top ?? 0, Boolean(box));
  });
  return (
    <Pinned style={[styles.note, { width }, opaque && { backgroundColor: colors.card }, place]}>
      {children}
    </Pinned>
  );
}

function Extreme({
  price,
  text,
  tone,
}: {
  price: DerivedValue<number>;
  text: 'chart.highest' | 'chart.lowest';
  tone: Tone;
}): ReactNode {
  const { t } = useText();
  const value = useMirrored(price, 0);
  return (
    <Text variant="caption" tone={tone} numberOfLines={1}>
      {value > 0 && t(text, { price: formatNumber(value) })}
    </Text>
  );
}

interface Props {
  frame: DerivedValue<Frame>;
  markers: DerivedValue<Marker[]>;
  bars: Plot['bars'];
  focus?: Focus;
  width: number;
}

/** The names of a pattern's levels, and the highest and lowest price in view. */
export const Notes = memo(function Notes({ frame, markers, bars, focus, width }: Props): ReactNode {
  const { t } = useText();
  const { height, digitWidth } = useLabelSize();
  const levels = focus?.levels;
  const levelNotes = useMemo<Note[]>(
    () =>
      levels
        ? LEVELS.map((level) => ({
            price: levels[level],
            width: labelWidth(t(`chart.level.${level}`), digitWidth),
          }))
        : [],
    [levels, t, digitWidth],
  );
  const extremeWidth = labelWidth(
    t('chart.highest', { price: formatNumber(Math.max(...bars.high)) }),
    digitWidth,
  );
  const high = useDerivedValue(() => rangeOf([bars.high], frame.get().span).high);
  const low = useDerivedValue(() => rangeOf([bars.low], frame.get().span).low);
  const boxes = useDerivedValue(() => {
    const { first } = frame.get().span;
    const notes = levelNotes.concat(
      {
        price: high.get(),
        width: extremeWidth,
        candle: { bar: bars.high.indexOf(high.get(), first), side: 'over' },
      },
      {
        price: low.get(),
        width: extremeWidth,
        candle: { bar: bars.low.indexOf(low.get(), first), side: 'under' },
      },
    );
    const room = { width, noteHeight: height, legend: { left: 0, top: 0, width, height } };
    return layOutNotes(notes, markers.get(), bars, frame.get(), room);
  });

  return (
    <>
      {focus &&
        levelNotes.map((note, at) => (
          <PlacedNote key={at} boxes={boxes} position={at} width={note.width} opaque>
            <Text variant="caption" tone={toneOfLevel(LEVELS[at], focus.state)} numberOfLines={1}>
              {t(`chart.level.${LEVELS[at]}`)}
            </Text>
          </PlacedNote>
        ))}
      <PlacedNote boxes={boxes} position={levelNotes.length} width={extremeWidth}>
        <Extreme price={high} text="chart.highest" tone="rise" />
      </PlacedNote>
      <PlacedNote boxes={boxes} position={levelNotes.length + 1} width={extremeWidth}>
        <Extreme price={low} text="chart.lowest" tone="fall" />
      </PlacedNote>
    </>
  );
});

const styles = StyleSheet.create({ note: { alignItems: 'center', borderRadius: 4 } });
