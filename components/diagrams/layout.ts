import { project, valueScale, type Extent } from '@/components/chart/geometry';

import type { Point } from './curves';
import type { Diagram, Pane } from './marks';

interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** A pane whose points are positions on the canvas. */
interface PlacedPane extends Pane {
  top: number;
}

export const THUMBNAIL = { width: 72, height: 48, margin: 4, gap: 6 };

/** A full diagram is laid out at this width and scaled to its card; `labelRoom` lies above and below a plot. */
export const FULL = { width: 300, margin: 14, labelRoom: 27, titleRoom: 10 };

const LONE_PANE = [200];
const PRICE_AND_INDICATOR = [114, 142];

function extent(values: number[]): Extent {
  return { low: Math.min(...values), high: Math.max(...values) };
}

function place(pane: Pane, box: Box, across?: Extent): Pane {
  const points = pane.marks.flatMap((mark) => mark.points).concat(pane.room ?? []);
  const xScale = valueScale(across ?? extent(points.map(([x]) => x)), box.right, box.left);
  const yScale = valueScale(extent(points.map(([, y]) => y)), box.top, box.bottom);
  const position = ([x, y]: Point): Point => [project(xScale, x), project(yScale, y)];
  return {
    title: pane.title,
    marks: pane.marks.map((mark) => ({ ...mark, points: mark.points.map(position) })),
    labels: pane.labels.map((label) => ({ ...label, at: position(label.at) })),
  };
}

export function layOutFull(diagram: Diagram): { panes: PlacedPane[]; height: number } {
  const { width, margin, labelRoom, titleRoom } = FULL;
  const heights = diagram.length === 1 ? LONE_PANE : PRICE_AND_INDICATOR;
  let height = 0;
  const panes = diagram.map((pane, at) => {
    const top = height;
    height += heights[at];
    const bottom = height - labelRoom + (pane.title ? titleRoom : 0);
    const box = { left: margin, right: width - margin, top: top + labelRoom, bottom };
    return { ...place(pane, box, { low: 0, high: 100 }), top };
  });
  return { panes, height };
}

/** The marks that are no mere detail, enlarged to fill a thumbnail. */
export function layOutThumbnail(diagram: Diagram): Pane['marks'] {
  const { width, height, margin, gap } = THUMBNAIL;
  const panes = diagram
    .map((pane) => ({ ...pane, marks: pane.marks.filter((mark) => !mark.detail) }))
    .filter(({ marks }) => marks.length > 0);
  const pitch = (height - 2 * margin + gap) / panes.length;
  return panes.flatMap((pane, at) => {
    const top = margin + at * pitch;
    return place(pane, { left: margin, right: width - margin, top, bottom: top + pitch - gap }).marks;
  });
}
