const SLAB_BYTES = 1 << 16;
const ALIGNMENT = Float64Array.BYTES_PER_ELEMENT;

interface ColumnKind<Column> {
  new (buffer: ArrayBuffer, byteOffset: number, length: number): Column;
  BYTES_PER_ELEMENT: number;
}

let slab = new ArrayBuffer(0);
let used = 0;

/** A column of zeros. Several are cut from one buffer, since allocating a buffer takes longer than filling it. */
export function newColumn<Column>(Kind: ColumnKind<Column>, length: number): Column {
  const bytes = ALIGNMENT * Math.ceil((length * Kind.BYTES_PER_ELEMENT) / ALIGNMENT);
  if (used + bytes > slab.byteLength) {
    slab = new ArrayBuffer(Math.max(SLAB_BYTES, bytes));
    used = 0;
  }
  used += bytes;
  return new Kind(slab, used - bytes, length);
}
