/** Where each row of a list starts. A row has the usual height until it is measured. */
export class RowOffsets {
  /** As far as the foot of the last measured row. */
  private readonly tops = [0];

  constructor(private readonly usualHeight: number) {}

  topOf(row: number): number {
    const known = Math.min(row, this.tops.length - 1);
    return this.tops[known] + (row - known) * this.usualHeight;
  }

  /** The nearest of `count` rows. */
  rowAt(offset: number, count: number): number {
    let [low, high] = [0, count - 1];
    while (low < high) {
      const middle = Math.ceil((low + high) / 2);
      if (this.topOf(middle) <= offset) low = middle;
      else high = middle - 1;
    }
    return low;
  }

  /** Returns how much the row grew. */
  setHeight(row: number, height: number): number {
    const { tops } = this;
    while (tops.length <= row + 1) tops.push(this.topOf(tops.length));
    const growth = tops[row] + height - tops[row + 1];
    if (growth !== 0) for (let below = row + 1; below < tops.length; below++) tops[below] += growth;
    return growth;
  }
}
