import type { Side } from '@/engine/series';

/** Remembers work that several detectors share. A WeakMap would keep it alive for extra rounds of collection. */
export function oncePer<Result>(compute: (side: Side) => Result): (side: Side) => Result {
  return (side) => {
    if (!side.findings.has(compute)) side.findings.set(compute, compute(side));
    return side.findings.get(compute) as Result;
  };
}
