import { directionsOf, hasStatus, outlineOf, TURNING_ROLES } from '@/domain/signals';
import { thresholdsOf } from '@/engine';
import { exceeds } from '@/engine/series';

const idOf = ({ type, since }) => `${type}@${since}`;
const broken = (rules) => Object.keys(rules).filter((rule) => !rules[rule]);

function patternFaults(bars, { type, direction, at, anchors, pattern }) {
  const { state, levels, startBar, endBar, droppedAt, failedAt, qualityParts } = pattern;
  const beyond = (a, b) => (direction === 'bull' ? exceeds(a, b) : exceeds(b, a));
  const turns = anchors.filter(({ role }) => TURNING_ROLES.includes(role));
  const prices = anchors
    .filter(({ role }) => role !== 'lead' && role !== 'breakout')
    .map(({ price }) => price);
  const firstBar = Math.min(...anchors.map(({ bar }) => bar));
  const isCompleted = state === 'completed';
  const failure = bars.close.findIndex((close, bar) => bar > at && beyond(levels.invalidation, close));
  return broken({
    'closes beyond its trigger exactly when completed':
      beyond(bars.close[at], levels.trigger) === isCompleted,
    'has a breakout anchor exactly when completed':
      anchors.some(({ role }) => role === 'breakout') === isCompleted,
    'has not closed beyond its invalidation level': !beyond(levels.invalidation, bars.close[at]),
    'has positive levels': Object.values(levels).every((level) => level > 0 && Number.isFinite(level)),
    'has its levels in order':
      beyond(levels.measuredMove, levels.trigger) && beyond(levels.trigger, levels.invalidation),
    'draws its trigger': outlineOf(anchors, at).lines.some(
      ({ to }) => Math.abs(to.price / levels.trigger - 1) < 1e-9,
    ),
    'is forming only on the last bar': state !== 'forming' || at === bars.day.length - 1,
    'says when it was dropped': droppedAt === (isCompleted || state === 'forming' ? undefined : at + 1),
    'fails on the first close beyond its invalidation level':
      failedAt === (isCompleted && failure >= 0 ? failure : undefined),
    'keeps its turning points within its span': turns.every(({ bar }) => bar >= startBar && bar <= endBar),
    'is long enough': endBar - startBar >= thresholdsOf(type).minDays && endBar <= at,
    'is 4% tall': !exceeds(Math.min(...prices), 0.96 * Math.max(...prices)),
    'fits the chart': at - firstBar <= 238,
    'spans no long halt': bars.day
      .subarray(firstBar, at)
      .every((day, bar) => bars.day[firstBar + bar + 1] - day <= 11),
    'has marks from 0 to 100': Object.values(qualityParts).every((part) => part >= 0 && part <= 100),
  });
}

/** Every promise that the detections break, in words. */
export function contractFaults(bars, detections) {
  const ids = detections.map(idOf);
  return detections.flatMap((detection, position) => {
    const { type, direction, since, at, anchors, figures = {}, pattern } = detection;
    const isOnBar = ({ bar, price }) => bar <= at && price >= bars.low[bar] && price <= bars.high[bar];
    return broken({
      'has its own id': ids.indexOf(ids[position]) === position,
      'has a direction of its type': directionsOf(type).includes(direction),
      'occurs on or after its first day': since >= 0 && since <= at && at < bars.day.length,
      'has anchors on real bars': anchors.length > 0 && anchors.every(isOnBar),
      'has finite figures': Object.values(figures).every(Number.isFinite),
      'has a life exactly if it is a chart pattern': Boolean(pattern) === hasStatus(type),
    })
      .concat(pattern ? patternFaults(bars, detection) : [])
      .map((rule) => `${ids[position]} ${rule}`);
  });
}

const BAR_FIELDS = ['since', 'at', 'bar', 'startBar', 'endBar', 'droppedAt', 'failedAt'];
const PRICE_FIELDS = ['price', 'trigger', 'invalidation', 'measuredMove'];

/** Detections as sorted text, free of rounding noise, with bars moved by `shift` and prices divided by `factor`. */
export function comparable(detections, { shift = 0, factor = 1 } = {}) {
  function plain(field, value) {
    if (typeof value !== 'number') return value;
    if (BAR_FIELDS.includes(field)) return value + shift;
    // Pi keeps round prices off the edge between two roundings.
    return Math.round(Math.PI * 100 * (PRICE_FIELDS.includes(field) ? value / factor : value));
  }
  return detections.map((detection) => JSON.stringify(detection, plain)).sort();
}

/**
 * What detections say of the first `length` bars, which later bars must not alter: all of a signal that was
 * settled by then, and the identity of a pattern or a run that was still going on.
 */
export function knownWithin(detections, length) {
  const known = detections
    .filter(({ since }) => since < length)
    .map((detection) => {
      const { at, pattern } = detection;
      const isSettled = pattern?.state === 'completed' ? at < length : at < length - 1;
      if (!isSettled) return idOf(detection);
      return pattern?.failedAt >= length
        ? { ...detection, pattern: { ...pattern, failedAt: undefined } }
        : detection;
    });
  return comparable(known);
}
