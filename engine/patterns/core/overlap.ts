import { advance, beginLife, isStanding, type Life } from './life';
import type { Shape, Sighting } from './shape';

/** How long a completed pattern is shown beside forming ones. */
const SHOWN_BARS = 10;
/** A pattern this many times as long as one inside it belongs to another scale of the chart. */
const OTHER_SCALE = 3;
/** A sighting shorter than this share of a forming pattern is a detail inside it. */
const MIN_REFIT_SHARE = 0.75;

const spanOf = (shape: Shape): number => shape.endBar - shape.startBar;
const sharedBars = (a: Shape, b: Shape): number =>
  Math.min(a.endBar, b.endBar) - Math.max(a.startBar, b.startBar);

/** Each covers at least half of the other. */
function coincide(a: Shape, b: Shape): boolean {
  return 2 * sharedBars(a, b) >= Math.max(spanOf(a), spanOf(b));
}

/** Whether a finished pattern has used up the stretch of chart that an overlapping newcomer claims. */
function blocks(earlier: Life, { type, shape }: Life): boolean {
  if (!isStanding(earlier)) return earlier.type === type && coincide(earlier.shape, shape);
  const isShown = shape.seenAt - earlier.at < SHOWN_BARS;
  // A rival's breakout that a later turning point took back was only a swing of the newcomer.
  if (earlier.type !== type) return isShown && shape.endBar <= earlier.at && coincide(earlier.shape, shape);

  const shorter = Math.min(spanOf(earlier.shape), spanOf(shape));
  const isSameScale = spanOf(shape) < OTHER_SCALE * shorter;
  return isShown || (isSameScale && 3 * sharedBars(earlier.shape, shape) >= shorter);
}

function admit(lives: Life[], newcomer: Life): void {
  const { type, shape, since } = newcomer;
  const rivals: Life[] = [];
  let own: Life | undefined;
  let isIdTaken = false;
  for (const life of lives) {
    isIdTaken ||= life.since === since && life.type === type;
    if (sharedBars(life.shape, shape) <= 0) continue;
    advance(life, since);
    if (life.state !== 'forming') {
      if (blocks(life, newcomer)) return;
    } else if (life.type === type || coincide(life.shape, shape)) {
      if (life.shape.seenAt === since) return;
      if (life.type === type && !own) own = life;
      else rivals.push(life);
    }
  }
  if (own ? spanOf(shape) < MIN_REFIT_SHARE * spanOf(own.shape) : isIdTaken) return;

  newcomer.since = own?.since ?? since;
  lives[own ? lives.indexOf(own) : lives.length] = newcomer;
  // The rivals were moved on to this bar above, but its close is the one that ends them.
  for (const rival of rivals) {
    rival.state = 'expired';
    rival.at = since - 1;
  }
}

/**
 * Follows one family's sightings in the order in which they became known, so that one stretch of chart yields
 * one pattern: a later sighting refits a forming pattern of its type, and supersedes one of a sibling type. On
 * the same bar, the one listed first wins.
 */
export function followSightings(sightings: Sighting[], lastBar: number): Life[] {
  const lives: Life[] = [];
  for (const sighting of sightings.sort((a, b) => a.shape.seenAt - b.shape.seenAt)) {
    const newcomer = beginLife(sighting);
    if (newcomer) admit(lives, newcomer);
  }
  for (const life of lives) advance(life, lastBar);
  return lives;
}
