import { METRES_PER_DEGREE, metresBetween } from '@multiservice/domain';
import { addTo, type Area, type Entry, type Ward } from '../gazetteer';
import { AREA_TITLES } from './kinds';
import { COSTS } from './name-match';
import { hasDigit, standardWords } from './phrases';
import { Fit, type Term, type Vocabulary } from './vocabulary';
import { rememberingWordsOf } from './words';

/** "Quận 1" is surely an area, while a bare "Bình Thạnh" may be the end of a name. */
const UNTITLED_COST = 0.3;
const OTHER_TITLE_COST = 0.6;
const UNFINISHED_COST = 1.2;
/** People misplace borders, and a street's point may lie just across one. */
const NEXT_DOOR_COST = 2.2;
const NEXT_DOOR_M = 1500;
const NEXT_DOOR_DEGREES = NEXT_DOOR_M / METRES_PER_DEGREE;
const MAX_WARDS_FOR_NEXT_DOOR = 30;

const ENGLISH_TITLES = new Set(['ward', 'commune', 'district', 'city', 'town', 'province']);

interface AreaName {
  /** The first word of its title, such as "quan", or its initial. */
  title: string;
  words: number[];
  numbered: boolean;
  wards: readonly Ward[];
}

/** The wards that a run of terms can mean, each at its cost. */
class Mention {
  readonly costs = new Map<Ward, number>();
  leastCost = Infinity;
  private south = 90;
  private north = -90;

  add(wards: readonly Ward[], cost: number): void {
    // "Bình Chánh" is a district, so it is no slip for "Bình Thạnh".
    if (cost >= COSTS.slip && this.leastCost < 1 && this.costs.size > 2) return;
    this.leastCost = Math.min(this.leastCost, cost);
    for (const ward of wards) {
      this.costs.set(ward, Math.min(cost, this.costs.get(ward) ?? Infinity));
      this.south = Math.min(this.south, ward.lat - NEXT_DOOR_DEGREES);
      this.north = Math.max(this.north, ward.lat + NEXT_DOOR_DEGREES);
    }
  }

  costFor(entry: Entry): number {
    if (
      entry.lat < this.south ||
      entry.lat > this.north ||
      this.costs.size > MAX_WARDS_FOR_NEXT_DOOR
    )
      return this.costs.get(entry.ward) ?? Infinity;
    return this.costs.get(entry.ward) ?? this.nextDoorCost(entry);
  }

  private nextDoorCost(entry: Entry): number {
    for (const ward of this.costs.keys())
      if (
        Math.abs(ward.lat - entry.lat) < NEXT_DOOR_DEGREES &&
        metresBetween(ward, entry) < NEXT_DOOR_M
      )
        return this.costs.get(ward)! + NEXT_DOOR_COST;
    return Infinity;
  }
}

/** The end of a query, from the term at `start` on, read as a chain of areas. */
export class NamedAreas {
  readonly leastCost: number;

  constructor(
    readonly start: number,
    private readonly ways: { first: Mention; rest?: NamedAreas }[],
  ) {
    this.leastCost = Math.min(
      ...ways.map(({ first, rest }) => first.leastCost + (rest?.leastCost ?? 0)),
    );
  }

  /** Infinite for an entry that is not in all of the areas. */
  costFor(entry: Entry): number {
    let best = Infinity;
    for (const { first, rest } of this.ways) {
      const cost = first.costFor(entry);
      if (cost < best) best = Math.min(best, cost + (rest ? rest.costFor(entry) : 0));
    }
    return best;
  }
}

/** The city's old name is also that of one of its wards today, which a title tells apart. */
const withNicknames = (area: Area): Area[] =>
  area.name.endsWith(' Hồ Chí Minh') ? [area, { ...area, name: 'Thành phố Sài Gòn' }] : [area];

/** Recognises wards, districts and provinces among a query's terms. */
export class AreaIndex {
  private readonly byFirstWord = new Map<number, AreaName[]>();

  constructor(areas: readonly Area[], vocabulary: Vocabulary) {
    const wordsOf = rememberingWordsOf();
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

  /** Each ending of the query that names only areas, shortest first. The first term starts none. */
  endingsOf(terms: readonly Term[]): NamedAreas[] {
    const texts = terms.map(({ text }) => text);
    const endings = new Map<number, NamedAreas>();
    for (let start = terms.length - 1; start > 0; start--) {
      const byEnd = new Map<number, Mention>();
      const note = (nameEnd: number, wards: readonly Ward[], cost: number): void => {
        const end = ENGLISH_TITLES.has(texts[nameEnd]!) ? nameEnd + 1 : nameEnd;
        if (end < terms.length && !endings.has(end)) return;
        if (!byEnd.has(end)) byEnd.set(end, new Mention());
        byEnd.get(end)!.add(wards, cost);
      };
      this.findNames(terms, start, '', note);
      const title = AREA_TITLES.at(texts, start)?.words;
      if (title) this.findNames(terms, start + title.length, title[0]!, note);
      const ways = [...byEnd].map(([end, first]) => ({ first, rest: endings.get(end) }));
      if (ways.length) endings.set(start, new NamedAreas(start, ways));
    }
    return [...endings.values()];
  }

  private findNames(
    terms: readonly Term[],
    start: number,
    title: string,
    note: (end: number, wards: readonly Ward[], cost: number) => void,
  ): void {
    const found: [end: number, wards: readonly Ward[], cost: number][] = [];
    for (const word of terms[start]?.words ?? [])
      for (const name of this.byFirstWord.get(word) ?? []) {
        const sameTitle = title !== '' && name.title.startsWith(title);
        if (name.numbered && !sameTitle) continue;
        const cost = spellingCost(name.words, terms, start);
        const titleCost = sameTitle ? 0 : title ? OTHER_TITLE_COST : UNTITLED_COST;
        const end = Math.min(terms.length, start + name.words.length);
        if (cost <= COSTS.slip) found.push([end, name.wards, cost + titleCost]);
      }
    for (const match of found.sort((a, b) => a[2] - b[2])) note(...match);
  }
}

/** Read with its accents, since "Quan Hóa" and "Tịnh Biên" have no title. */
const TITLED = /^(?:phường|xã|đặc khu|thị trấn|quận|huyện|thị xã|thành phố|tỉnh|tp\.) /i;

function spellingCost(words: readonly number[], terms: readonly Term[], start: number): number {
  let cost = 0;
  for (let index = 0; index < words.length; index++) {
    const term = terms[start + index];
    if (!term) return cost + UNFINISHED_COST;
    const fit = term.fits[words[index]!];
    if (!fit || (fit === Fit.slip && words.length === 1 && term.text.length < 5)) return Infinity;
    if (fit !== Fit.exact) cost += fit === Fit.slip ? COSTS.slip : COSTS.begun;
  }
  return cost;
}
