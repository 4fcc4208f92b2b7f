import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/contexts/ThemeContext';
import { THUMBNAIL_GRID, thumbnailOf, type SignalSummary, type ThumbnailPack } from '@/domain/snapshot';
import { useSnapshot } from '@/hooks/useSnapshot';

import { template } from './template';

const WIDTH = 124;
const HEIGHT = 52;
const MARGIN = 2;

/** Joins x, y pairs on the thumbnail's grid, lifting the pen after every `run` points. */
function trace(pairs: number[], run = Infinity): string {
  let path = '';
  for (let point = 0; point * 2 < pairs.length; point++) {
    const x = MARGIN + (pairs[point * 2] / THUMBNAIL_GRID) * (WIDTH - 2 * MARGIN);
    const y = HEIGHT - MARGIN - (pairs[point * 2 + 1] / THUMBNAIL_GRID) * (HEIGHT - 2 * MARGIN);
    path += `${point % run === 0 ? 'M' : 'L'}${Math.round(x * 2) / 2} ${Math.round(y * 2) / 2}`;
  }
  return path;
}

const Canvas = template<'children'>((slot) => (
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
  const price = closes.flatMap((close, at) => [(at / (closes.length - 1)) * THUMBNAIL_GRID, close]);

  return (
    <Canvas>
      <Path
        d={trace(price)}
        stroke={path.length > 0 ? colors.dim : colors.muted}
        strokeWidth={path.length > 0 ? 1 : 1.4}
      />
      {lines.length > 0 && (
        <Path
          d={trace(lines, 2)}
          stroke={pen}
          strokeDasharray={signal?.status === 'forming' ? '3 2' : undefined}
        />
      )}
      {path.length > 0 && <Path d={trace(path)} stroke={pen} strokeWidth={1.6} />}
    </Canvas>
  );
}
