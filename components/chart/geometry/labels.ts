/** Moves labels apart until their centres are `gap` apart and between `top` and `bottom`, keeping their order. */
export function spreadLabels(wanted: readonly number[], gap: number, top: number, bottom: number): number[] {
  'worklet';
  const order = wanted.map((_, label) => label).sort((a, b) => wanted[a] - wanted[b]);
  const placed = wanted.slice();
  let limit = top;
  for (const label of order) {
    placed[label] = Math.max(placed[label], limit);
    limit = placed[label] + gap;
  }
  limit = bottom;
  for (const label of order.reverse()) {
    placed[label] = Math.min(placed[label], limit);
    limit = placed[label] - gap;
  }
  return placed;
}
