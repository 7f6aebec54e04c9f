import { METRES_PER_DEGREE, type LatLng } from '@multiservice/domain';
import type { NamedAreas } from './area-index';
import { isTown, type Entry } from '../gazetteer';
import { categoriesCalled } from './kinds';
import type { NameIndex } from './name-index';
import { COSTS, matchName, MAX_COST } from './name-match';
import type { TypedNumber } from './query';
import type { Term } from './vocabulary';
import { accentsOf } from './words';

const SHORTLIST = 50;
/** Points lost each time the distance grows tenfold. */
const DISTANCE_COST = 1.6;
/** A named area outranks nearness, which then only breaks ties. */
const DISTANCE_COST_IN_AREA = 0.25;
const IN_AREA_COST = 0.5;
const WRONG_ACCENT_COST = 1.6;
const NUMBER_COST = 0.3;
/** For "any hospital": enough that a place with just those words for a name is not lost. */
const BROWSING_COST = 0.6;
/** "Đại học Bách Khoa" is a name before it is any university in the ward of Bách Khoa. */
const BROWSING_COST_IN_AREA = 2.7;
/** A match is left out when another fits the words better by this much. */
const OUTCLASSED_BY = 2.9;
/** Or when it is this far behind the best in all. */
const OUTSCORED_BY = 5.5;

export interface Match {
  entry: Entry;
  number?: TypedNumber;
  /** Of the words alone. */
  cost: number;
  score: number;
}

function distanceCost(entry: Entry, near: LatLng | undefined, inArea: boolean): number {
  if (!near) return 0;
  // Flat-earth distance is close enough for a logarithm, and this runs for every candidate.
  const north = entry.lat - near.lat;
  const east = (entry.lng - near.lng) * 0.96;
  const km = (Math.sqrt(north * north + east * east) * METRES_PER_DEGREE) / 1000;
  // People travel farther to an airport or a city than to a shop.
  const reachKm = isTown(entry) ? 25 : entry.importance > 3 ? 8 : 2;
  const decades = Math.log10(1 + km / reachKm);
  return inArea ? IN_AREA_COST + DISTANCE_COST_IN_AREA * decades : DISTANCE_COST * decades;
}

/** One way to take a query: a name, perhaps a house number before it, perhaps areas after it. */
export interface Split {
  number?: TypedNumber;
  name: readonly Term[];
  areas?: NamedAreas;
  cost: number;
}

/** Collects the best matches of one search. */
export class Ranking {
  private matches = new Map<Entry, Match>();
  private scoreToBeat = -Infinity;
  private costToBeat = MAX_COST;
  private readonly typedAccents: ReturnType<typeof accentsOf>;

  constructor(
    private readonly names: NameIndex,
    typed: string,
    private readonly near: LatLng | undefined,
  ) {
    this.typedAccents = accentsOf(typed).filter(([, accents]) => accents.length);
  }

  /** Best first. Slips are tried last, and not at all once the words as typed have fitted well. */
  rank(splits: readonly Split[]): Match[] {
    for (const slipped of [false, true]) for (const split of splits) this.consider(split, slipped);
    const matches = this.shortlist();
    const leastCost = Math.min(...matches.map(({ cost }) => cost));
    return matches.filter(
      ({ cost, score }) => cost < leastCost + OUTCLASSED_BY && score >= this.scoreToBeat,
    );
  }

  private consider(split: Split, slipped: boolean): void {
    const { number, name: terms, areas } = split;
    const splitCost = split.cost + (number ? NUMBER_COST : 0);
    const floor = splitCost + (slipped ? COSTS.slip : 0);
    if (floor + (areas?.leastCost ?? 0) > this.costToBeat) return;
    const categories = slipped ? [] : categoriesCalled(terms.map(({ text }) => text).join(' '));
    const byKind = terms.length > 1 || categories.length > 0;
    for (const name of this.names.holding(terms, slipped, byKind)) {
      const entry = this.names.entryOf(name);
      if (number && entry.category !== 'street') continue;
      const browsed = !number && categories.length > 0 && categories.includes(entry.category);
      // Most candidates fall here, on the least that they could cost, before any real matching.
      const untyped = browsed ? 0 : Math.max(0, 1 - terms.length / this.names.properLengthOf(name));
      const leastCost = floor + COSTS.nameLeftOut * untyped;
      if (!this.couldKeep(leastCost, entry.importance)) continue;
      const areaCost = areas ? areas.costFor(entry) : 0;
      if (!this.couldKeep(leastCost + areaCost, entry.importance)) continue;
      const standing = entry.importance - distanceCost(entry, this.near, !!areas);
      if (!this.couldKeep(leastCost + areaCost, standing)) continue;
      const browsingCost = areas ? BROWSING_COST_IN_AREA : BROWSING_COST;
      const nameCost = browsed ? browsingCost : matchName(this.names, name, terms, !!areas);
      this.keep(entry, number, splitCost + nameCost + areaCost, standing);
    }
  }

  private couldKeep(cost: number, standing: number): boolean {
    return cost <= this.costToBeat && standing - cost > this.scoreToBeat;
  }

  /** Accents are optional, but those that were typed should not be contradicted. */
  private keep(entry: Entry, number: Match['number'], wordsCost: number, standing: number): void {
    if (!this.couldKeep(wordsCost, standing)) return;
    const cost = wordsCost + WRONG_ACCENT_COST * wrongAccents(this.typedAccents, entry.name);
    const score = standing - cost;
    if (!this.couldKeep(cost, standing) || score <= (this.matches.get(entry)?.score ?? -Infinity))
      return;
    this.matches.set(entry, { entry, number, cost, score });
    this.costToBeat = Math.min(this.costToBeat, cost + OUTCLASSED_BY);
    this.scoreToBeat = Math.max(this.scoreToBeat, score - OUTSCORED_BY);
    if (this.matches.size < SHORTLIST * 2) return;
    const kept = this.shortlist();
    this.matches = new Map(kept.map((best) => [best.entry, best]));
    this.scoreToBeat = Math.max(this.scoreToBeat, kept.at(-1)!.score);
  }

  private shortlist(): Match[] {
    return [...this.matches.values()].sort((a, b) => b.score - a.score).slice(0, SHORTLIST);
  }
}

function wrongAccents(typed: ReturnType<typeof accentsOf>, name: string): number {
  if (!typed.length) return 0;
  const written = accentsOf(name);
  if (written.every(([, accents]) => !accents.length)) return 0.3;
  const wrong = written.filter(([word, accents]) => {
    const namesakes = typed.filter(([typedWord]) => typedWord === word);
    return (
      namesakes.length &&
      !namesakes.some(([, marks]) => marks.every((mark) => accents.includes(mark)))
    );
  });
  return wrong.length;
}
