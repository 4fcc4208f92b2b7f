import type { ReactNode } from 'react';
import { Circle, G, Polygon, Polyline } from 'react-native-svg';

import { useTheme } from '@/contexts/ThemeContext';

import type { Curve, Point } from './curves';
import type { Mark } from './marks';

const PENS = {
  thumbnail: { bold: 1.6, thin: 1.1, dash: '2 2.6', dot: 2.4, halo: 0, head: 4 },
  full: { bold: 2.2, thin: 1.3, dash: '3 4', dot: 3.6, halo: 7.5, head: 8 },
};
export type DiagramSize = keyof typeof PENS;

const WASH_OPACITY = 0.13;
const HALO_OPACITY = 0.24;
const FAINT_OPACITY = 0.45;
const HEAD_SPREAD = 0.45;

function arrowHead(shaft: Curve, length: number): Curve {
  const [[fromX, fromY], [x, y]] = shaft.slice(-2);
  const heading = Math.atan2(y - fromY, x - fromX);
  const barb = (turn: number): Point => [
    x - length * Math.cos(heading + turn),
    y - length * Math.sin(heading + turn),
  ];
  return [barb(HEAD_SPREAD), [x, y], barb(-HEAD_SPREAD)];
}

/** One mark, whose points are already positions on the canvas. */
function MarkShape({ mark, size }: { mark: Mark; size: DiagramSize }): ReactNode {
  const color = useTheme().colors[mark.ink];
  const pen = PENS[size];
  const points = mark.points.join(' ');
  const opacity = mark.faint ? FAINT_OPACITY : 1;
  const [[cx, cy]] = mark.points;

  switch (mark.shape) {
    case 'wash':
      return <Polygon points={points} fill={color} opacity={WASH_OPACITY} />;
    case 'block':
      return <Polygon points={points} fill={color} stroke={color} strokeWidth={pen.thin} opacity={opacity} />;
    case 'dot':
      return (
        <>
          {pen.halo > 0 && <Circle cx={cx} cy={cy} r={pen.halo} fill={color} opacity={HALO_OPACITY} />}
          <Circle cx={cx} cy={cy} r={pen.dot} fill={color} />
        </>
      );
    case 'arrow':
      return (
        <G stroke={color} strokeWidth={pen.bold} opacity={opacity}>
          <Polyline points={points} fill="none" />
          <Polygon points={arrowHead(mark.points, pen.head).join(' ')} fill={color} />
        </G>
      );
    default:
      return (
        <Polyline
          points={points}
          fill="none"
          stroke={color}
          strokeWidth={mark.shape === 'bold' ? pen.bold : pen.thin}
          strokeDasharray={mark.shape === 'dashed' ? pen.dash : undefined}
          opacity={opacity}
        />
      );
  }
}

export function MarkLayer({ marks, size }: { marks: Mark[]; size: DiagramSize }): ReactNode {
  return (
    <G strokeLinecap="round" strokeLinejoin="round">
      {marks.map((mark, at) => (
        <MarkShape key={at} mark={mark} size={size} />
      ))}
    </G>
  );
}
