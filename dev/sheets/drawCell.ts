import {
  barScale,
  boxPath,
  candlePaths,
  columnPath,
  extentOf,
  overlayPaths,
  project,
  valueScale,
  type Frame,
} from '@/components/chart/geometry';
import { outlineOf, overallQuality } from '@/domain/signals';
import type { Detection } from '@/engine/types';
import { clamp, roundTo } from '@/utils/numbers';

import type { Cell } from './sample';

export const CELL_HEIGHT = 320;

const MARGIN = 10;
const PRICE_PANE = { top: 48, bottom: CELL_HEIGHT - 36 };
const LABEL_WIDTH = 150;
const COLOURS = { rise: '#e5383b', fall: '#2f6fed', volume: '#c3c8d0', text: '#111', faint: '#666' };
const OVERLAY_COLOURS = ['#111111', '#0a8f3c', '#d97400', '#9327c9', '#008b99', '#8a5a2b'];

const fill = (path: string, colour: string, opacity = 1): string =>
  `<path d="${path}" fill="${colour}" fill-opacity="${opacity}"/>`;

const stroke = (path: string, colour: string, width = 1, opacity = 1): string =>
  `<path d="${path}" fill="none" stroke="${colour}" stroke-width="${width}" stroke-opacity="${opacity}"/>`;

function text(words: string, x: number, y: number, size: number, colour: string): string {
  const escaped = words.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
  return `<text x="${x}" y="${y}" font-size="${size}" fill="${colour}">${escaped}</text>`;
}

function summaryOf({ type, pattern, figures = {} }: Detection): string {
  const life = pattern ? [pattern.state, `q${overallQuality(pattern.qualityParts)}`] : [];
  const measured = Object.entries(figures).map(([name, value]) => `${name} ${roundTo(value, 1)}`);
  return [type, ...life, ...measured].join(' · ');
}

function drawOverlay({ anchors, at }: Detection, frame: Frame, colour: string): string {
  const paths = overlayPaths(outlineOf(anchors, at), frame);
  const markedBars = anchors
    .filter(({ role }) => role === 'candle' || role === 'signal')
    .map(({ bar }) => boxPath(project(frame.x, bar - 0.5), PRICE_PANE.top, frame.x.slope, CELL_HEIGHT));
  return [
    fill(markedBars.join(''), '#f5b400', 0.16),
    stroke(paths.outline, colour, 1.5, 0.55),
    stroke(paths.lines + paths.breakout, colour, 1.6),
    fill(paths.turningPoints, colour),
  ].join('');
}

function drawLabel(
  { type, anchors: [first] }: Detection,
  { x, y }: Frame,
  colour: string,
  width: number,
): string {
  return text(
    type,
    clamp(project(x, first.bar), MARGIN, width - LABEL_WIDTH),
    project(y, first.price),
    14,
    colour,
  );
}

/** The SVG elements of one captioned chart, with its origin at the top left. */
export function drawCell(
  { stock, span, detections }: Cell,
  number: number,
  dates: string[],
  width: number,
): string {
  const { bars } = stock;
  const x = barScale({ end: span.last + 1, count: span.last - span.first + 2 }, width - MARGIN);
  const prices = extentOf([bars.low, bars.high], span);
  const frame = { span, x, y: valueScale(prices, PRICE_PANE.top, PRICE_PANE.bottom) };
  const volumes = valueScale(
    { ...extentOf([bars.volume], span), low: 0 },
    PRICE_PANE.bottom + 4,
    CELL_HEIGHT,
  );
  const candles = candlePaths(bars, frame);
  const priceRange = `${Math.round(prices.low)}–${Math.round(prices.high)}`;
  const title = `${number}. ${stock.code} ${stock.name} · ${dates[bars.day[span.last]]} · ${priceRange}`;

  return [
    stroke(boxPath(0, 0, width, CELL_HEIGHT), COLOURS.faint),
    fill(columnPath(bars.volume, { span, x, y: volumes }), COLOURS.volume),
    stroke(candles.riseWicks, COLOURS.rise),
    stroke(candles.fallWicks, COLOURS.fall),
    fill(candles.riseBodies, COLOURS.rise),
    fill(candles.fallBodies, COLOURS.fall),
    text(title, MARGIN, 20, 15, COLOURS.text),
    ...detections.map((detection, position) => {
      const colour = OVERLAY_COLOURS[position % OVERLAY_COLOURS.length];
      const words =
        detections.length === 1
          ? text(summaryOf(detection), MARGIN, 38, 12, COLOURS.faint)
          : drawLabel(detection, frame, colour, width);
      return drawOverlay(detection, frame, colour) + words;
    }),
  ].join('');
}
