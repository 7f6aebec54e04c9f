import { fold } from '@multiservice/domain';

/** A house number such as 12/3a stays one word. */
const WORD = /\d[a-z\d]*(?:\/[a-z]?\d[a-z\d]*)+|[a-z\d]+/g;

/** The text's words in lower case, without accents or punctuation. */
export const wordsOf = (text: string): string[] =>
  fold(text).replace(/['’]/g, '').match(WORD) ?? [];

export function remembering<Value>(compute: (text: string) => Value): (text: string) => Value {
  const known = new Map<string, Value>();
  return (text) => known.get(text) ?? known.set(text, compute(text)).get(text)!;
}

/** `wordsOf` for indexing: names share few syllables, and taking off accents is the slow part. */
export function rememberingWordsOf(): typeof wordsOf {
  const wordsOfPiece = remembering(wordsOf);
  return (text) => {
    const words: string[] = [];
    for (const piece of text.split(' ')) for (const word of wordsOfPiece(piece)) words.push(word);
    return words;
  };
}

const STREET_WORD = /^(?:đường|phố|đại lộ) +(?=\S)/i;

/** The same for "Đường Đồng Khởi" and "Đồng Khởi". */
export const streetKeyOf = (name: string): string =>
  wordsOf(name.replace(STREET_WORD, '')).join(' ');

const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];

/** Every spelling that is one dropped, added, changed or swapped letter away. */
export function* slipsOf(word: string): Generator<string> {
  for (let at = 0; at <= word.length; at++) {
    const before = word.slice(0, at);
    const after = word.slice(at + 1);
    if (at < word.length) yield before + after;
    if (after) yield before + after[0] + word[at] + after.slice(1);
    for (const letter of LETTERS) {
      yield before + letter + word.slice(at);
      if (at < word.length) yield before + letter + after;
    }
  }
}

/** Each word without its accents, and the accents that it has, wherever in the word they sit. */
export const accentsOf = (text: string): [word: string, accents: string[]][] =>
  text
    .normalize('NFD')
    .toLowerCase()
    .split(/[^\p{L}\p{M}]+/u)
    .map((word) => [fold(word), word.match(/[\u0300-\u036fđ]/g) ?? []]);
