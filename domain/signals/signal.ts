import * as z from 'zod';

import { DIRECTIONS, SIGNAL_CATEGORIES, SIGNAL_KEYS, type SignalKey } from './catalogue';

/** Turning points: the pattern's outline joins them in date order. */
export const TURNING_ROLES = ['peak', 'trough', 'shoulder', 'head', 'rim', 'bowl', 'handle'] as const;

/** One anchor with such a role makes a level line, two make a sloping one. */
export const LINE_ROLES = ['neckline', 'upper', 'lower'] as const;

/**
 * Every anchor lies on a real bar, between its low and its high. `lead` starts the move into a pattern and
 * `pole` is the foot of a flag's pole; `candle` marks each bar of a candlestick pattern; `signal` is the close
 * at which an indicator condition held.
 */
const ANCHOR_ROLES = [
  ...TURNING_ROLES,
  ...LINE_ROLES,
  'lead',
  'pole',
  'breakout',
  'candle',
  'signal',
] as const;
export type AnchorRole = (typeof ANCHOR_ROLES)[number];

export const QUALITY_PARTS = ['fit', 'symmetry', 'trend', 'volume'] as const;
export type QualityPart = (typeof QUALITY_PARTS)[number];

/** Each part is marked 0–100. */
export type QualityParts = Record<QualityPart, number>;

export const QUALITY_WEIGHTS: QualityParts = { fit: 0.4, symmetry: 0.2, trend: 0.2, volume: 0.2 };

export function overallQuality(parts: QualityParts): number {
  return Math.round(QUALITY_PARTS.reduce((sum, part) => sum + parts[part] * QUALITY_WEIGHTS[part], 0));
}

const day = z.iso.date();

export const signalSchema = z.object({
  id: z.string(),
  code: z.string(),
  type: z.enum(SIGNAL_KEYS),
  category: z.enum(SIGNAL_CATEGORIES),
  direction: z.enum(DIRECTIONS),
  status: z.enum(['completed', 'forming']),
  occurredOn: day,
  since: day,
  anchors: z.array(z.object({ date: day, price: z.number(), role: z.enum(ANCHOR_ROLES) })),
  snapshotDate: day,
  /** This stock's own measurements under the rule; each name has a `figure.<name>` message. */
  figures: z.record(z.string(), z.number()).optional(),
  // The rest belongs to chart patterns.
  startsOn: day.optional(),
  endsOn: day.optional(),
  quality: z.number().optional(),
  qualityParts: z.record(z.enum(QUALITY_PARTS), z.number()).optional(),
  levels: z.object({ trigger: z.number(), invalidation: z.number(), measuredMove: z.number() }).optional(),
  failedOn: day.optional(),
});

export type Signal = z.infer<typeof signalSchema>;
export type PatternLevels = NonNullable<Signal['levels']>;

/** A stock has at most one signal of a type first seen on a day, so this holds from forming to completed. */
export function signalId(code: string, type: SignalKey, since: string): string {
  return `${code}-${type}-${since}`;
}

export type SignalState = Signal['status'] | 'failed';

/** A failed breakout keeps the status `completed`, but is grouped and drawn apart. */
export function stateOf({ status, failedOn }: Signal): SignalState {
  return failedOn ? 'failed' : status;
}
