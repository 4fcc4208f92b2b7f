import type { ReactNode } from 'react';
import Svg from 'react-native-svg';

import { template } from '@/components/ui/template';
import { useTheme } from '@/contexts/ThemeContext';
import { THUMBNAIL_GRID, thumbnailOf, type SignalSummary, type ThumbnailPack } from '@/domain/snapshot';
import { useSnapshot } from '@/hooks/useSnapshot';

import { Path, Polyline } from './strokes';

const WIDTH = 124;
const HEIGHT = 52;
const MARGIN = 2;

const toHalves = (onGrid: number, extent: number): number =>
  Math.round(2 * (MARGIN + (onGrid / THUMBNAIL_GRID) * (extent - 2 * MARGIN)));
/** Every coordinate to the half point, since turning fractions into text is slow. */
const HALVES = Array.from({ length: 2 * WIDTH }, (_, halves) => String(halves / 2));
const pointAt = (x: number, y: number): string =>
  `${HALVES[toHalves(x, WIDTH)]},${HALVES[toHalves(THUMBNAIL_GRID - y, HEIGHT)]}`;

const evenlySpaced = (heights: number[]): string[] =>
  heights.map((y, at) => pointAt((at / (heights.length - 1)) * THUMBNAIL_GRID, y));
const paired = (pairs: number[]): string[] =>
  pairs.flatMap((x, at) => (at % 2 === 0 ? pointAt(x, pairs[at + 1]) : []));
const joinedInTwos = (points: string[]): string =>
  points.map((point, at) => (at % 2 === 0 ? 'M' : 'L') + point).join('');

const Canvas = template<'children'>(({ slot }) => (
  <Svg testID="mini-chart" aria-hidden width={WIDTH} height={HEIGHT} fill="none" strokeLinejoin="round">
    {slot('children')}
  </Svg>
));

interface Props {
  /** The chart is blank until this has arrived. */
  pack: ThumbnailPack | undefined;
  code: string;
  signal?: SignalSummary;
}

/** A stock's recent closes from the packs, with `signal` drawn on them if it is a chart pattern. */
export function MiniChart({ pack, code, signal }: Props): ReactNode {
  const { colors } = useTheme();
  const { index } = useSnapshot();
  const { closes = [], path = [], lines = [] } = pack ? thumbnailOf(pack, index, code, signal) : {};
  const pen = signal?.status === 'forming' ? colors.attention : colors.accent;

  return (
    <Canvas>
      <Polyline
        points={evenlySpaced(closes).join(' ')}
        stroke={path.length > 0 ? colors.dim : colors.muted}
        strokeWidth={path.length > 0 ? 1 : 1.4}
      />
      {lines.length > 0 && (
        <Path
          d={joinedInTwos(paired(lines))}
          stroke={pen}
          strokeDasharray={signal?.status === 'forming' ? '3 2' : undefined}
        />
      )}
      {path.length > 0 && <Polyline points={paired(path).join(' ')} stroke={pen} strokeWidth={1.6} />}
    </Canvas>
  );
}
