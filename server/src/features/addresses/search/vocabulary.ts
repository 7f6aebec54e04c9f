import { hasDigit } from './phrases';
import { slipsOf } from './words';

/** How well a typed word fits a known one. Zero is not at all. */
export const Fit = { slip: 1, begun: 2, exact: 3 } as const;

/** One typed word, and the known words that it may stand for. */
export interface Term {
  text: string;
  words: number[];
  /** By word number. */
  fits: Uint8Array;
}

/** Numbers every word of every name, so that matching compares numbers. */
export class Vocabulary {
  private readonly numbers = new Map<string, number>();
  private readonly byInitial = new Map<string, string[]>();

  get size(): number {
    return this.numbers.size;
  }

  has(word: string): boolean {
    return this.numbers.has(word);
  }

  add(word: string): number {
    const known = this.numbers.get(word);
    if (known !== undefined) return known;
    if (!this.byInitial.has(word[0]!)) this.byInitial.set(word[0]!, []);
    this.byInitial.get(word[0]!)!.push(word);
    this.numbers.set(word, this.numbers.size);
    return this.numbers.size - 1;
  }

  /** `unfinished` is for the last word, which may still be being typed. */
  termOf(text: string, unfinished: boolean): Term {
    const term: Term = { text, words: [], fits: new Uint8Array(this.size) };
    const allow = (word: string, fit: number): void => {
      const number = this.numbers.get(word);
      if (number === undefined || term.fits[number]) return;
      term.fits[number] = fit;
      term.words.push(number);
    };
    allow(text, Fit.exact);
    // Another number is another place, never a slip of the finger.
    if (hasDigit(text)) {
      if (unfinished) for (const letter of 'abcd') allow(text + letter, Fit.begun);
      return term;
    }
    if (unfinished || text.length > 3)
      for (const word of this.byInitial.get(text[0]!) ?? [])
        if (word.startsWith(text)) allow(word, unfinished ? Fit.begun : Fit.slip);
    for (const slip of slipsOf(text)) if (slip.length > 1) allow(slip, Fit.slip);
    return term;
  }
}
