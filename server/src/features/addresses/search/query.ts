// The ways in which typed text can be meant.
import { fold } from '@multiservice/domain';
import { AREA_TITLES } from './kinds';
import { COSTS } from './name-match';
import { ENGLISH_WORDS, hasDigit, standardWords } from './phrases';
import type { Vocabulary } from './vocabulary';
import { slipsOf, wordsOf } from './words';

/** More than any address has. It bounds the work that one query can cause. */
const MAX_WORDS = 28;
const RESPACING_COST = 1;
const DROPPED_PART_COST = 1.5;

export interface TypedNumber {
  /** As typed: "Số 5 ngõ 12". */
  text: string;
  /** From the street inwards: ["12", "5"]. */
  path: string[];
}

export interface Reading {
  number?: TypedNumber;
  /** A name, then any areas. */
  words: string[];
  cost: number;
}

/** Floors, rooms, residential groups, postcodes and the country: no map of ours knows them. */
const UNMAPPED =
  /(?<=^|[ ,])(?:(?:tang|lau|floor|phong|can ho|khu pho|kp|to dan pho|to)[ .]*\d+\w?(?=$|[ ,])|\d{5,6}(?=$|,)|(?<=, ?)viet ?nam[ .]*$)/g;

const NUMBER = String.raw`[a-z]?\d+[a-z]?\d*(?: ?bis)?(?: ?[/-] ?[a-z]?\d+[a-z]?\d*)*`;
const ALLEY = '(?:hem|ngo|ngach|kiet|alley|lane)';
const HOUSE_NUMBER = new RegExp(
  `^(?:(?:so nha|so|sn|no|${ALLEY})[ .]*)?${NUMBER}(?:[ ,]+${ALLEY} ?${NUMBER})*(?=[ ,]+\\S)`,
);

/** "12/3", "Hẻm 12/3" and "số 3 ngõ 12" all give ["12", "3"]. */
export const pathOf = (number: string): string[] =>
  (fold(number).match(new RegExp(`(?<![a-z])${NUMBER}|\\d+`, 'g')) ?? [])
    .reverse()
    .flatMap((part) => part.replace(/^k|\s/g, '').split('/'));

function withoutUnmapped(typed: string): string {
  let text = typed;
  // In NFC, Vietnamese keeps its length when folded, so positions in one hold in the other.
  for (const { index, 0: found } of [...fold(typed).matchAll(UNMAPPED)].reverse())
    text = text.slice(0, index) + text.slice(index + found.length);
  return text.replace(/^[ ,]+/, '');
}

/** The words with one mistake of spacing put right, or an English word mended or finished. */
function* mendingsOf(words: string[], vocabulary: Vocabulary): Generator<[string[], number]> {
  for (const [at, word] of words.entries()) {
    const next = words[at + 1];
    if (hasDigit(word)) continue;
    if (next && (word + next).length > 4 && vocabulary.has(word + next))
      yield [words.toSpliced(at, 2, word + next), RESPACING_COST];
    if (word.length < 3 || ENGLISH_WORDS.includes(word)) continue;
    const begun = !next && at > 0 && ENGLISH_WORDS.find((english) => english.startsWith(word));
    if (begun) yield [words.with(at, begun), COSTS.begun * 2];
    if (word.length < 5) continue;
    const slips = new Set(slipsOf(word));
    const mended = ENGLISH_WORDS.find((english) => slips.has(english));
    if (mended) yield [words.with(at, mended), COSTS.slip / 2];
    for (const syllables of splitsOf(word, vocabulary).slice(0, 2))
      yield [words.toSpliced(at, 1, ...syllables), RESPACING_COST];
  }
}

const SYLLABLE =
  /^(?:ngh|ng|nh|ch|gh|gi|kh|ph|qu|th|tr|[bcdghklmnprstvx])?[aeiouy]{1,3}(?:ng|nh|ch|[cmnpt])?$/;

/** "benthanh" as Vietnamese syllables. */
function splitsOf(word: string, vocabulary: Vocabulary, most = 4): string[][] {
  if (SYLLABLE.test(word)) return most < 4 && vocabulary.has(word) ? [[word]] : [];
  const splits: string[][] = [];
  for (let length = 2; most > 1 && length <= Math.min(7, word.length - 2); length++) {
    const first = word.slice(0, length);
    if (!SYLLABLE.test(first) || !vocabulary.has(first)) continue;
    for (const rest of splitsOf(word.slice(length), vocabulary, most - 1))
      splits.push([first, ...rest]);
  }
  return splits;
}

/** "Quận 1, Nguyễn Huệ" with its area at the end, where search looks for one. */
function areaLast(words: string[]): string[][] {
  const title = AREA_TITLES.at(words, 0)?.words.length;
  if (!title) return [];
  const end = title + (hasDigit(words[title]) ? 1 : 2);
  return end < words.length ? [[...words.slice(end), ...words.slice(0, end)]] : [];
}

function spellingsOf(text: string, vocabulary: Vocabulary): Reading[] {
  const written = wordsOf(text);
  if (written.length > MAX_WORDS || written.join('').length < 2) return [];
  const standard = standardWords(written);
  const readings = [
    { words: standard, cost: 0 },
    // What looks like an abbreviation or English word may be the start of a longer word.
    { words: [...standardWords(written.slice(0, -1)), written.at(-1)!], cost: 0.3 },
    ...areaLast(standard).map((words) => ({ words, cost: RESPACING_COST })),
    ...[...mendingsOf(written, vocabulary)]
      .slice(0, 4)
      .map(([words, cost]) => ({ words: standardWords(words), cost })),
  ];
  // "Nguyễn Huệ, Quận" is on its way to naming an area.
  const lastTitle = AREA_TITLES.at(standard, standard.length - 1);
  if (lastTitle && standard.length > 2) readings.push({ words: standard.slice(0, -1), cost: 2 });
  const keys = readings.map(({ words }) => words.join(' '));
  return readings.filter((_, index) => keys.indexOf(keys[index]!) === index);
}

export function readingsOf(typed: string, vocabulary: Vocabulary): Reading[] {
  const text = withoutUnmapped(typed) || typed;
  const readings = spellingsOf(text, vocabulary);
  const length = HOUSE_NUMBER.exec(fold(text))?.[0].length;
  if (!length) return readings;
  const number = { text: text.slice(0, length), path: pathOf(text.slice(0, length)) };
  const onStreet = spellingsOf(text.slice(length), vocabulary);
  return [...readings, ...onStreet.map((reading) => ({ ...reading, number }))];
}

/**
 * For a written-out address of which one part is unknown: the street address after the name of a
 * business, or the address without a hamlet or long-gone ward. Its first and last areas must hold.
 */
export function looserReadingsOf(typed: string, vocabulary: Vocabulary): Reading[] {
  const parts = withoutUnmapped(typed).split(/ ?, ?/).filter(Boolean);
  const addressAt = parts.findIndex((part, at) => at > 0 && HOUSE_NUMBER.test(fold(part)));
  const texts = [
    ...(addressAt > 0
      ? [parts.slice(addressAt), parts.slice(0, addressAt).concat(parts.slice(addressAt + 1))]
      : []),
    ...(parts.length > 2 ? [parts.toSpliced(1, 1)] : []),
  ].filter((rest) => rest.length > 1 || HOUSE_NUMBER.test(fold(rest[0]!)));
  return texts
    .flatMap((rest) => readingsOf(rest.join(', '), vocabulary))
    .map((reading) => ({ ...reading, cost: reading.cost + DROPPED_PART_COST }));
}
