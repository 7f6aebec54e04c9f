import { IntList } from '../../../shared/int-list';
import type { Entry } from '../gazetteer';
import { kindWordsOf, markTitles } from './kinds';
import { standardWords } from './phrases';
import { Fit, type Term, type Vocabulary } from './vocabulary';
import { remembering, rememberingWordsOf } from './words';

/** What a word does for its entry. `title` and `proper` are the two parts of the name itself. */
export const Role = { proper: 0, title: 1, kind: 2, street: 3 } as const;

/** A token is a word's number and its role in one integer. */
const tokenOf = (word: number, role: number): number => (word << 2) | role;
export const wordIn = (token: number): number => token >> 2;
export const roleIn = (token: number): number => token & 3;

/** A bit for each name: those with the term as typed, and those with it or a slip of it. */
interface Holders {
  sure: Int32Array;
  loose: Int32Array;
}

/**
 * Every spelling of every entry's names, numbered, as a run of tokens: the name's own words, then
 * those for its kind and its street. For each word it lists the names that have it.
 */
export class NameIndex {
  private readonly owners: Entry[] = [];
  private readonly tokens: Int32Array;
  private readonly starts: Int32Array;
  private readonly properLengths: Int32Array;
  /** Each is a name's number and the word's role there, packed like a token. */
  private readonly postings: Int32Array;
  private readonly postingStarts: Int32Array;
  /** By the last role that counted. */
  private readonly holders = Object.values(Role).map(() => new WeakMap<Term, Holders>());

  constructor(entries: readonly Entry[], vocabulary: Vocabulary) {
    const [tokens, starts, properLengths] = [new IntList(), new IntList(), new IntList()];
    const wordsOf = rememberingWordsOf();
    const kindTokens = remembering((category) =>
      kindWordsOf(category).map((word) => tokenOf(vocabulary.add(word), Role.kind)),
    );
    const streetTokens = remembering((text) =>
      standardWords(wordsOf(text)).map((word) => tokenOf(vocabulary.add(word), Role.street)),
    );
    starts.push(0);
    for (const entry of entries)
      for (const name of [entry.name, ...entry.otherNames])
        for (const words of spellingsOf(wordsOf(name))) {
          const titles = markTitles(words, entry.category);
          for (let at = 0; at < words.length; at++)
            tokens.push(tokenOf(vocabulary.add(words[at]!), titles[at] ? Role.title : Role.proper));
          for (const token of kindTokens(entry.category)) tokens.push(token);
          for (const token of streetTokens(entry.number)) tokens.push(token);
          for (const token of streetTokens(entry.street)) tokens.push(token);
          this.owners.push(entry);
          starts.push(tokens.length);
          properLengths.push(titles.filter((isTitle) => !isTitle).length);
        }
    this.tokens = tokens.filled();
    this.starts = starts.filled();
    this.properLengths = properLengths.filled();
    this.postings = new Int32Array(tokens.length);
    this.postingStarts = new Int32Array(vocabulary.size + 1);
    this.fillPostings();
  }

  entryOf(name: number): Entry {
    return this.owners[name]!;
  }

  tokensOf(name: number): Int32Array {
    return this.tokens.subarray(this.starts[name], this.starts[name + 1]);
  }

  properLengthOf(name: number): number {
    return this.properLengths[name]!;
  }

  /**
   * The names that have every term as typed or, if `slipped`, all but one and a slip of that. The
   * first term must be in the name itself or, if `byKind`, be exactly a word for its kind.
   */
  holding(terms: readonly Term[], slipped: boolean, byKind: boolean): number[] {
    const openingRole = byKind ? Role.kind : Role.title;
    const holders = terms.map((term, at) => this.holdersOf(term, at ? Role.street : openingRole));
    const names: number[] = [];
    for (let block = 0; block < holders[0]!.sure.length; block++) {
      let clean = -1;
      let passing = -1;
      for (let at = 0; at < holders.length && passing; at++) {
        const { sure, loose } = holders[at]!;
        passing = (passing & sure[block]!) | (clean & loose[block]!);
        clean &= sure[block]!;
      }
      for (let bits = passing & (slipped ? ~clean : clean); bits; bits &= bits - 1)
        names.push(block * 32 + 31 - Math.clz32(bits & -bits));
    }
    return names;
  }

  private holdersOf(term: Term, upToRole: number): Holders {
    const known = this.holders[upToRole]!;
    if (known.has(term)) return known.get(term)!;
    const { postings, postingStarts } = this;
    const sure = new Int32Array((this.owners.length >> 5) + 1);
    const loose = new Int32Array(sure.length);
    for (const word of term.words) {
      const fit = term.fits[word];
      const bits = fit === Fit.slip ? loose : sure;
      const lastRole = upToRole === Role.kind && fit !== Fit.exact ? Role.title : upToRole;
      for (let at = postingStarts[word]!, end = postingStarts[word + 1]!; at < end; at++) {
        const posting = postings[at]!;
        if (roleIn(posting) <= lastRole) bits[posting >> 7]! |= 1 << ((posting >> 2) & 31);
      }
    }
    known.set(term, { sure, loose });
    return { sure, loose };
  }

  private fillPostings(): void {
    const { tokens, starts, postings, postingStarts } = this;
    for (let at = 0; at < tokens.length; at++) postingStarts[wordIn(tokens[at]!)]!++;
    for (let word = 1; word < postingStarts.length; word++)
      postingStarts[word]! += postingStarts[word - 1]!;
    for (let name = 0; name < this.owners.length; name++)
      for (let at = starts[name]!; at < starts[name + 1]!; at++)
        postings[--postingStarts[wordIn(tokens[at]!)]!] = tokenOf(name, roleIn(tokens[at]!));
  }
}

/** The name as written is kept too, since half of an abbreviation or English word fits only that. */
function spellingsOf(written: string[]): string[][] {
  if (!written.length) return [];
  const standard = standardWords(written);
  return standard.every((word, at) => word === written[at]) ? [standard] : [standard, written];
}
