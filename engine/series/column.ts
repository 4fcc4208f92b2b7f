/** Room for all the columns of a stock with three years of bars. */
const SLAB_BYTES = 1 << 18;
const ALIGNMENT = Float64Array.BYTES_PER_ELEMENT;

interface ColumnKind<Column> {
  new (length: number): Column;
  new (buffer: ArrayBuffer, byteOffset: number, length: number): Column;
  BYTES_PER_ELEMENT: number;
}

const slab = new ArrayBuffer(SLAB_BYTES);
/** Outside `withScratchColumns` the slab counts as full. */
let used = SLAB_BYTES;

/** A column of zeros. */
export function newColumn<Column>(Kind: ColumnKind<Column>, length: number): Column {
  const bytes = ALIGNMENT * Math.ceil((length * Kind.BYTES_PER_ELEMENT) / ALIGNMENT);
  if (used + bytes > SLAB_BYTES) return new Kind(length);
  used += bytes;
  return new Kind(slab, used - bytes, length);
}

/**
 * Cuts the columns of `work` from one buffer that each stock reuses, since fresh memory costs more than the
 * arithmetic that fills it. The result must hold no column.
 */
export function withScratchColumns<Result>(work: () => Result): Result {
  used = 0;
  try {
    return work();
  } finally {
    new Uint8Array(slab, 0, used).fill(0);
    used = SLAB_BYTES;
  }
}
