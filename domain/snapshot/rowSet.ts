/** Rows of a table as bits, 32 to a word, so that a search handles 32 at a time. Empty words are left out. */
export interface RowSet {
  words: number[];
  /** The bits of each of those words. */
  bits: number[];
}

/** `rows` ascend. A shift counts modulo 32, so `1 << row` is a row's bit within its word. */
export function rowSetOf(rows: number[]): RowSet {
  const words: number[] = [];
  const bits: number[] = [];
  for (let at = 0, last = -1, lastWord = -1, count = rows.length; at < count; at++) {
    const row = rows[at];
    if (row >> 5 === lastWord) bits[last] |= 1 << row;
    else {
      words[++last] = lastWord = row >> 5;
      bits[last] = 1 << row;
    }
  }
  return { words, bits };
}

/** The items whose row is in some set of every choice, in the table's order. */
export function itemsInEvery<Item>(table: Item[], choices: RowSet[][]): Item[] {
  if (choices.length === 0) return table;
  let kept = new Int32Array(Math.ceil(table.length / 32)).fill(-1);
  for (const sets of choices) {
    const before = kept;
    kept = new Int32Array(before.length);
    for (const { words, bits } of sets) {
      for (let at = 0, count = words.length; at < count; at++) {
        const word = words[at];
        kept[word] |= bits[at] & before[word];
      }
    }
  }

  const items: Item[] = [];
  for (let word = 0, count = kept.length, found = 0; word < count; word++) {
    for (let bits = kept[word], row = word << 5; bits !== 0; bits >>>= 1, row++) {
      if (bits & 1) items[found++] = table[row];
    }
  }
  return items;
}
