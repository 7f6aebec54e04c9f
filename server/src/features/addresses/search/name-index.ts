import { IntList } from '../../../shared/int-list';
import type { Entry } from '../gazetteer';
import { kindWordsOf, markTitles } from './kinds';
import { standardWords } from './phrases';
import type { Term, Vocabulary } from './vocabulary';
import { wordsOf } from './words';

/** What a word does for its entry. `title` and `proper` are the two parts of the name itself. */
export const Role = { proper: 0, title: 1, kind: 2, street: 3 } as const;

/** A token is a word's number and its role in one integer. */
export const wordIn = (token: number): number => token >> 2;
export const roleIn = (token: number): number => token & 3;

export interface IndexedName {
  entry: Entry;
  /** Its tokens are `tokens[start]` up to `tokens[end]`. */
  start: number;
  end: number;
}

/** Every spelling of every entry's names as a run of tokens, and for each word the runs with it. */
export class NameIndex {
  readonly tokens: Int32Array;
  private readonly owners: Entry[] = [];
  private readonly starts: Int32Array;
  private readonly postings: Int32Array;
  private readonly postingStarts: Int32Array;

  constructor(entries: readonly Entry[], vocabulary: Vocabulary) {
    const tokens = new IntList();
    const starts = new IntList();
    const put = (word: string, role: number): void =>
      tokens.push((vocabulary.add(word) << 2) | role);
    starts.push(0);
    for (const entry of entries) {
      const street = entry.street ? standardWords(wordsOf(`${entry.number} ${entry.street}`)) : [];
      for (const words of [entry.name, ...entry.otherNames].flatMap(spellingsOf)) {
        markTitles(words, entry.category).forEach((isTitle, at) =>
          put(words[at]!, isTitle ? Role.title : Role.proper),
        );
        for (const word of kindWordsOf(entry.category)) put(word, Role.kind);
        for (const word of street) put(word, Role.street);
        this.owners.push(entry);
        starts.push(tokens.length);
      }
    }
    this.tokens = tokens.filled();
    this.starts = starts.filled();
    this.postings = new Int32Array(tokens.length);
    this.postingStarts = new Int32Array(vocabulary.size + 1);
    this.fillPostings();
  }

  /** Visits each name whose tokens have a fit for every term. */
  forEachWith(terms: readonly Term[], visit: (name: IndexedName) => void): void {
    const [rarest, ...others] = terms
      .map((term) => ({ term, count: this.countWith(term) }))
      .sort((a, b) => a.count - b.count)
      .map(({ term }) => term);
    for (const word of rarest!.words)
      for (let at = this.postingStarts[word]!; at < this.postingStarts[word + 1]!; at++) {
        const name = this.postings[at]!;
        const start = this.starts[name]!;
        const end = this.starts[name + 1]!;
        if (this.hasAll(others, start, end)) visit({ entry: this.owners[name]!, start, end });
      }
  }

  private hasAll(terms: readonly Term[], start: number, end: number): boolean {
    for (const { fits } of terms) {
      let at = start;
      while (at < end && !fits[wordIn(this.tokens[at]!)]) at++;
      if (at === end) return false;
    }
    return true;
  }

  private countWith({ words }: Term): number {
    const { postingStarts } = this;
    return words.reduce((sum, word) => sum + postingStarts[word + 1]! - postingStarts[word]!, 0);
  }

  private fillPostings(): void {
    const { tokens, starts, postings, postingStarts } = this;
    for (const token of tokens) postingStarts[wordIn(token)]!++;
    for (let word = 1; word < postingStarts.length; word++)
      postingStarts[word]! += postingStarts[word - 1]!;
    for (let name = 0; name < this.owners.length; name++)
      for (let at = starts[name]!; at < starts[name + 1]!; at++)
        postings[--postingStarts[wordIn(tokens[at]!)]!] = name;
  }
}

/** The name as written is kept too, since half of an abbreviation or English word fits only that. */
function spellingsOf(name: string): string[][] {
  const written = wordsOf(name);
  if (!written.length) return [];
  const standard = standardWords(written);
  return standard.every((word, at) => word === written[at]) ? [standard] : [standard, written];
}
