import { metresBetween } from '@multiservice/domain';
import { addTo, type Area, type Entry, type Ward } from '../gazetteer';
import { AREA_TITLES } from './kinds';
import { COSTS } from './name-match';
import { hasDigit, standardWords } from './phrases';
import { Fit, type Term, type Vocabulary } from './vocabulary';
import { wordsOf } from './words';

/** "Quận 1" is surely an area, while a bare "Bình Thạnh" may be the end of a name. */
const UNTITLED_COST = 0.3;
const OTHER_TITLE_COST = 0.6;
const UNFINISHED_COST = 1.2;
/** People misplace borders, and a street's point may lie just across one. */
const NEXT_DOOR_COST = 2.2;
const NEXT_DOOR_M = 1500;
const MAX_WARDS_FOR_NEXT_DOOR = 30;

const ENGLISH_TITLES = new Set(['ward', 'commune', 'district', 'city', 'town', 'province']);

interface AreaName {
  /** The first word of its title, such as "quan", or its initial. */
  title: string;
  words: number[];
  numbered: boolean;
  wards: readonly Ward[];
}

/** Terms that name an area, up to but not including `end`, and the cost of each ward meant. */
interface Mention {
  end: number;
  costs: Map<Ward, number>;
}

/** The areas that the rest of a query names, from each of its terms on. */
export class AreaMentions {
  constructor(private readonly from: Mention[][]) {}

  /** Whether every term from `start` on can be read as the name of an area. */
  explain(start: number): boolean {
    return this.from[start]?.some(({ end }) => this.explain(end)) ?? true;
  }

  /** The cost of the entry lying in all the areas named from `start` on. Infinite if it does not. */
  costFor(entry: Entry, start: number): number {
    const mentions = this.from[start];
    if (!mentions) return 0;
    let best = Infinity;
    for (const { end, costs } of mentions) {
      const rest = this.costFor(entry, end);
      if (rest < best)
        best = Math.min(best, rest + (costs.get(entry.ward) ?? nextDoor(entry, costs)));
    }
    return best;
  }
}

function nextDoor(entry: Entry, costs: Map<Ward, number>): number {
  if (costs.size > MAX_WARDS_FOR_NEXT_DOOR) return Infinity;
  for (const [ward, cost] of costs)
    if (Math.abs(ward.lat - entry.lat) < 0.02 && metresBetween(ward, entry) < NEXT_DOOR_M)
      return cost + NEXT_DOOR_COST;
  return Infinity;
}

/** The city's old name is also that of one of its wards today, which a title tells apart. */
const withNicknames = (area: Area): Area[] =>
  area.name.endsWith(' Hồ Chí Minh') ? [area, { ...area, name: 'Thành phố Sài Gòn' }] : [area];

/** Recognises wards, districts and provinces among a query's terms. */
export class AreaIndex {
  private readonly byFirstWord = new Map<number, AreaName[]>();

  constructor(areas: readonly Area[], vocabulary: Vocabulary) {
    for (const { name, wards } of areas.flatMap(withNicknames)) {
      const words = standardWords(wordsOf(name));
      const titleLength = TITLED.test(name) ? (AREA_TITLES.at(words, 0)?.words.length ?? 0) : 0;
      const proper = words.slice(titleLength).map((word) => word.replace(/^0+(?=\d)/, ''));
      if (!proper.length) continue;
      const numbers = proper.map((word) => vocabulary.add(word));
      const title = titleLength ? words[0]! : '';
      const numbered = hasDigit(proper[0]);
      addTo(this.byFirstWord, numbers[0]!, { title, words: numbers, numbered, wards });
    }
  }

  mentionsIn(terms: readonly Term[]): AreaMentions {
    const texts = terms.map(({ text }) => text);
    const from = terms.map((_, start) => {
      const byEnd = new Map<number, Map<Ward, number>>();
      const note = (end: number, wards: readonly Ward[], cost: number): void => {
        const after = ENGLISH_TITLES.has(texts[end]!) ? end + 1 : end;
        const costs = byEnd.get(after) ?? new Map<Ward, number>();
        for (const ward of wards) costs.set(ward, Math.min(cost, costs.get(ward) ?? Infinity));
        byEnd.set(after, costs);
      };
      // A query opens with what it seeks, so its first term starts no area.
      if (start) this.findNames(terms, start, '', note);
      const title = start ? AREA_TITLES.at(texts, start)?.words : undefined;
      if (title) this.findNames(terms, start + title.length, title[0]!, note);
      return [...byEnd].map(([end, costs]) => ({ end, costs }));
    });
    return new AreaMentions(from);
  }

  private findNames(
    terms: readonly Term[],
    start: number,
    title: string,
    note: (end: number, wards: readonly Ward[], cost: number) => void,
  ): void {
    for (const word of terms[start]?.words ?? [])
      for (const name of this.byFirstWord.get(word) ?? []) {
        const sameTitle = title !== '' && name.title.startsWith(title);
        if (name.numbered && !sameTitle) continue;
        const cost = spellingCost(name.words, terms, start);
        const titleCost = sameTitle ? 0 : title ? OTHER_TITLE_COST : UNTITLED_COST;
        const end = Math.min(terms.length, start + name.words.length);
        if (cost <= COSTS.slip) note(end, name.wards, cost + titleCost);
      }
  }
}

/** Read with its accents, since "Quan Hóa" and "Tịnh Biên" have no title. */
const TITLED = /^(?:phường|xã|đặc khu|thị trấn|quận|huyện|thị xã|thành phố|tỉnh|tp\.) /i;

function spellingCost(words: readonly number[], terms: readonly Term[], start: number): number {
  let cost = 0;
  for (const [index, word] of words.entries()) {
    const term = terms[start + index];
    if (!term) return cost + UNFINISHED_COST;
    const fit = term.fits[word];
    if (!fit || (fit === Fit.slip && words.length === 1 && term.text.length < 5)) return Infinity;
    if (fit !== Fit.exact) cost += fit === Fit.slip ? COSTS.slip : COSTS.begun;
  }
  return cost;
}
