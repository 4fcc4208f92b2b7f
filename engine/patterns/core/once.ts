import type { Side } from '@/engine/series';

type Search<Found> = (side: Side, fromBar: number) => Found;

/** Remembers a search that several detectors share. A WeakMap would keep it alive for extra rounds of collection. */
export function oncePer<Found>(search: Search<Found>): Search<Found> {
  return (side, fromBar) => {
    let finding = side.findings.get(search);
    if (finding?.fromBar !== fromBar) {
      finding = { fromBar, found: search(side, fromBar) };
      side.findings.set(search, finding);
    }
    return finding.found as Found;
  };
}
