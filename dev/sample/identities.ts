import type { Random } from './random';

// Pairs of these make brand-like stems: 해솔, 은결, 도담.
const FIRST_SYLLABLES = [...'해은도솔늘별윤초예소재채하새슬여찬청휘미'];
const SECOND_SYLLABLES = [...'결담빛샘울람온솔든루봄내겸올찬누마린'];
/** The exchange uses no I, O or U. */
const CODE_LETTERS = [...'ABCDEFGHJKLMNPQRSTVWXYZ'];
/** After this many names that are taken, a stem grows by a syllable. */
const TRIES_PER_LENGTH = 20;

/** Hands out invented names and codes, each once. */
export class Identities {
  private readonly taken = new Set<string>();

  constructor(private readonly random: Random) {}

  name(endings: readonly string[]): string {
    const { random } = this;
    return this.fresh((tries) => {
      let stem = random.pick(FIRST_SYLLABLES);
      while (stem.length < 2 + Math.floor(tries / TRIES_PER_LENGTH)) {
        stem += random.pick(SECOND_SYLLABLES.filter((syllable) => !stem.endsWith(syllable)));
      }
      return stem + random.pick(endings);
    });
  }

  /** A common share's code. Recent listings have a letter in fifth place. */
  code(withLetter: boolean): string {
    const digits = (count: number): string =>
      String(this.random.integer(1, 10 ** count - 1)).padStart(count, '0');
    return this.fresh(() =>
      withLetter ? `0${digits(3)}${this.random.pick(CODE_LETTERS)}0` : `${digits(5)}0`,
    );
  }

  private fresh(draw: (tries: number) => string): string {
    for (let tries = 0; ; tries++) {
      const candidate = draw(tries);
      if (this.taken.has(candidate)) continue;
      this.taken.add(candidate);
      return candidate;
    }
  }
}
