import { METRES_PER_DEGREE, type LatLng } from '@multiservice/domain';
import type { AreaMentions } from './area-index';
import { isStreet, type Entry } from '../gazetteer';
import type { NameIndex } from './name-index';
import { matchName, MAX_COST } from './name-match';
import type { Reading, TypedNumber } from './query';
import type { Term } from './vocabulary';
import { accentsOf } from './words';

const SHORTLIST = 80;
/** Points lost each time the distance grows tenfold. */
const DISTANCE_COST = 1.6;
/** A named area outranks nearness, which then only breaks ties. */
const DISTANCE_COST_IN_AREA = 0.25;
const IN_AREA_COST = 0.5;
const WRONG_ACCENT_COST = 1.6;
const NUMBER_COST = 0.3;
/** A match is left out when another fits the words better by this much. */
const OUTCLASSED_BY = 2.9;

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
  const reachKm = entry.importance > 3 ? 8 : 2;
  const decades = Math.log10(1 + km / reachKm);
  return inArea ? IN_AREA_COST + DISTANCE_COST_IN_AREA * decades : DISTANCE_COST * decades;
}

/** Collects the best matches of one search, over all the readings of its query. */
export class Ranking {
  private matches = new Map<Entry, Match>();
  private scoreToBeat = -Infinity;

  constructor(
    private readonly names: NameIndex,
    private readonly near: LatLng | undefined,
  ) {}

  /** Tries each split of the terms into a name and the areas after it. */
  consider(reading: Reading, terms: readonly Term[], areas: AreaMentions): void {
    for (let length = terms.length; length > 0; length--)
      if (areas.explain(length))
        this.considerName(reading, terms.slice(0, length), length < terms.length && areas);
  }

  /** Best first. Accents count here: they are optional, but typed ones should not be contradicted. */
  best(typed: string): Match[] {
    const typedAccents = accentsOf(typed).filter(([, accents]) => accents.length);
    const matches = this.shortlist().map((match) => {
      const cost = WRONG_ACCENT_COST * wrongAccents(typedAccents, match.entry.name);
      return { ...match, cost: match.cost + cost, score: match.score - cost };
    });
    matches.sort((a, b) => b.score - a.score);
    const leastCost = Math.min(...matches.map(({ cost }) => cost));
    return matches.filter(({ cost }) => cost <= MAX_COST + 1 && cost < leastCost + OUTCLASSED_BY);
  }

  private considerName(reading: Reading, terms: Term[], areas: AreaMentions | false): void {
    const { number } = reading;
    const readingCost = reading.cost + (number ? NUMBER_COST : 0);
    this.names.forEachWith(terms, (name) => {
      const { entry } = name;
      if (entry.importance - readingCost <= this.scoreToBeat) return;
      if (number && entry.category !== 'street') return;
      const standing = entry.importance - distanceCost(entry, this.near, !!areas);
      if (standing - readingCost <= this.scoreToBeat) return;
      const match = matchName(this.names.tokens, name, terms);
      if (!match) return;
      // Once an area follows a street's name, that name was typed in full.
      if (areas && !match.whole && (match.slips || (isStreet(entry) && match.cost > 1.7))) return;
      const cost = readingCost + match.cost + (areas ? areas.costFor(entry, terms.length) : 0);
      if (cost <= MAX_COST) this.keep({ entry, number, cost, score: standing - cost });
    });
  }

  private keep(match: Match): void {
    if (match.score <= (this.matches.get(match.entry)?.score ?? this.scoreToBeat)) return;
    this.matches.set(match.entry, match);
    if (this.matches.size < SHORTLIST * 3) return;
    const kept = this.shortlist();
    this.matches = new Map(kept.map((best) => [best.entry, best]));
    this.scoreToBeat = kept.at(-1)!.score;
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
