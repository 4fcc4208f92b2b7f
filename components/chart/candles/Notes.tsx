import { memo, useMemo, type ReactNode } from 'react';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';

import {
  layOutNotes,
  project,
  rangeOf,
  type Box,
  type Frame,
  type Marker,
  type Note,
} from '@/components/chart/geometry';
import { Caption } from '@/components/chart/parts/Caption';
import { labelWidth, useLabelSize } from '@/components/chart/parts/labelSize';
import { Live } from '@/components/chart/parts/Live';
import { Pinned } from '@/components/chart/parts/Pinned';
import { pinnedAt, type Place } from '@/components/chart/parts/pinning';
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
  tone: Tone;
  children: ReactNode;
}

function PlacedNote({ boxes, position, width, tone, children }: NoteProps): ReactNode {
  const { colors } = useTheme();
  const place = (): Place => {
    'worklet';
    const box = boxes.get()[position];
    return pinnedAt(box?.left ?? 0, box?.top ?? 0, Boolean(box));
  };
  return (
    <Pinned place={place} style={{ width, alignItems: 'center' }}>
      <Caption color={colors[tone]}>{children}</Caption>
    </Pinned>
  );
}

interface Props {
  frame: DerivedValue<Frame>;
  markers: DerivedValue<Marker[]>;
  bars: Plot['bars'];
  focus?: Focus;
  width: number;
  height: number;
}

/** The names of a pattern's levels, and the highest and lowest price in view. */
export const Notes = memo(function Notes({ frame, markers, bars, focus, width, height }: Props): ReactNode {
  const { t } = useText();
  const { height: noteHeight, digitWidth } = useLabelSize();
  const levels = focus?.levels;
  const patternStart = focus?.firstBar ?? 0;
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
    const room = { width, height, noteHeight, patternLeft: project(frame.get().x, patternStart) - 4 };
    return layOutNotes(notes, markers.get(), bars, frame.get(), room);
  });

  return (
    <>
      {focus &&
        levelNotes.map((note, at) => (
          <PlacedNote
            key={at}
            boxes={boxes}
            position={at}
            width={note.width}
            tone={toneOfLevel(LEVELS[at], focus.state)}
          >
            {t(`chart.level.${LEVELS[at]}`)}
          </PlacedNote>
        ))}
      <PlacedNote boxes={boxes} position={levelNotes.length} width={extremeWidth} tone="rise">
        <Live value={high} format={(price) => t('chart.highest', { price: formatNumber(price) })} />
      </PlacedNote>
      <PlacedNote boxes={boxes} position={levelNotes.length + 1} width={extremeWidth} tone="fall">
        <Live value={low} format={(price) => t('chart.lowest', { price: formatNumber(price) })} />
      </PlacedNote>
    </>
  );
});
