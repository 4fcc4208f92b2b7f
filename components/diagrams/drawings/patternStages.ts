import { crossings, endOf, level, type Curve, type Point } from '@/components/diagrams/curves';
import {
  arrow,
  bold,
  dashed,
  detail,
  dot,
  faint,
  label,
  thin,
  wash,
  type Diagram,
  type Label,
  type Mark,
} from '@/components/diagrams/marks';
import type { SignalState } from '@/domain/signals';

export const PATTERN_STAGES = ['forming', 'completed', 'failed'] as const satisfies SignalState[];

/** Only a chart pattern's drawing depends on the stage. */
export type Drawing = (stage: SignalState) => Diagram;

export interface PatternFigure {
  /** The move into the pattern, up to but without its first turning point. */
  lead: Curve;
  body: Curve;
  /** Where the breakout's arrow ends. */
  exit: Point;
  /** The trigger line comes first. */
  lines: Curve[];
  area: Curve;
  labels: Label[];
  /** The other breakout of a pattern that can go either way. */
  otherWay?: Curve;
}

function partWay([x1, y1]: Point, [x2, y2]: Point, share: number): Point {
  return [x1 + share * (x2 - x1), y1 + share * (y2 - y1)];
}

/** Draws a bullish pattern at any stage of its life. */
export function staged(figure: PatternFigure): Drawing {
  const { lead, body, exit, lines, area, labels, otherWay } = figure;
  return (stage) => {
    const last = endOf(body);
    const [breakout] = crossings([last, exit], lines[0]);
    const peak = partWay(breakout, exit, 0.6);
    const ink = stage === 'forming' ? 'attention' : 'accent';
    const endings: Record<SignalState, Mark[]> = {
      forming: [bold([last, partWay(last, breakout, 0.6)], 'text'), dot(partWay(last, breakout, 0.6), ink)],
      completed: [
        ...(otherWay ? [detail(faint(arrow(otherWay, 'fall')))] : []),
        bold([last, breakout], 'text'),
        arrow([breakout, exit], 'rise'),
        detail(dot(breakout, 'rise')),
      ],
      failed: [
        dashed(level(last[1] - 4, last[0] - 8, 108), 'dim'),
        bold([last, peak], 'text'),
        arrow([peak, [102, last[1] - 28]], 'fall'),
      ],
    };
    const marks = [
      wash(area, ink),
      ...lines.map((line) => (stage === 'forming' ? dashed : thin)(line, ink)),
      bold([...lead, body[0]], 'dim'),
      bold(body, 'text'),
      ...endings[stage],
    ];
    return [{ marks, room: [exit], labels: [...labels, label('breakout', exit, 'above', 'rise')] }];
  };
}
