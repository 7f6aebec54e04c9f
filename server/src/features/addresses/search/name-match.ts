import { isStreet } from '../gazetteer';
import { Role, roleIn, wordIn, type IndexedName } from './name-index';
import { Fit, type Term } from './vocabulary';

/** What each departure from the plain name costs, in points of the search's score. */
export const COSTS = {
  slip: 3,
  begun: 0.7,
  kindWord: 0.2,
  streetWord: 0.5,
  streetWordLeftOut: 1.2,
  titleLeftOut: 0.5,
  /** For leaving out all of the proper name, and in proportion for a part. */
  nameLeftOut: 3,
  openingLeftOut: 0.6,
  gap: 0.9,
  reversal: 2.2,
} as const;

/** Past this, a match is a guess. */
export const MAX_COST = 5;

/** Among fewer letters than this, one wrong letter makes another name. */
const MIN_LETTERS_FOR_SLIP = 5;

export interface NameMatch {
  cost: number;
  slips: number;
  /** No word of the proper name was left out. */
  whole: boolean;
}

const ROLE_PREFERENCE = [3, 3, 1, 0];

/** The unused token that suits a term best: a good fit, in the name, and in step with its neighbours. */
function bestToken(
  tokens: Int32Array,
  { start, end }: IndexedName,
  term: Term,
  next: Term | undefined,
  previous: number,
  used: number,
): number {
  let best = -1;
  let bestWorth = 0;
  for (let at = start; at < Math.min(end, start + 31); at++) {
    const fit = term.fits[wordIn(tokens[at]!)];
    if (!fit || used & (1 << (at - start))) continue;
    const leadsOn = at + 1 < end && next?.fits[wordIn(tokens[at + 1]!)];
    const worth =
      (fit === Fit.slip ? 1 : 10 + fit) +
      ROLE_PREFERENCE[roleIn(tokens[at]!)]! +
      (at === previous + 1 ? 4 : 0) +
      (leadsOn ? 4 : 0);
    if (worth <= bestWorth) continue;
    best = at;
    bestWorth = worth;
  }
  return best;
}

/** The cost of stepping from one matched token of a name or street to the next. */
function orderCost(tokens: Int32Array, from: number, to: number): number {
  if (from < 0) return 0;
  if (to < from) return COSTS.reversal;
  if (roleIn(tokens[to]!) === Role.street && roleIn(tokens[from]!) !== Role.street) return 0;
  for (let at = from + 1; at < to; at++) if (roleIn(tokens[at]!) !== Role.title) return COSTS.gap;
  return 0;
}

function leftOutCost(tokens: Int32Array, name: IndexedName, used: number): [number, boolean] {
  let proper = 0;
  let missed = 0;
  let cost = 0;
  let missedTitle = false;
  for (let at = name.start; at < name.end && roleIn(tokens[at]!) <= Role.title; at++) {
    const typed = used & (1 << (at - name.start));
    if (roleIn(tokens[at]!) === Role.title) missedTitle ||= !typed;
    else if (!typed && !proper++) [cost, missed] = [COSTS.openingLeftOut, 1];
    else if (typed) proper++;
    else missed++;
  }
  if (missedTitle && !isStreet(name.entry)) cost += COSTS.titleLeftOut;
  return [cost + (COSTS.nameLeftOut * missed) / proper, !missed];
}

/** Lays the terms over a name's tokens. Gives nothing when they are not plausibly that name. */
export function matchName(
  tokens: Int32Array,
  name: IndexedName,
  terms: readonly Term[],
): NameMatch | undefined {
  let cost = 0;
  let slips = 0;
  let letters = 0;
  let used = 0;
  let previous = name.start - 1;
  let previousInOrder = -1;
  let streetWords = 0;
  for (let index = 0; index < terms.length; index++) {
    const term = terms[index]!;
    const at = bestToken(tokens, name, term, terms[index + 1], previous, used);
    if (at < 0) return undefined;
    const fit = term.fits[wordIn(tokens[at]!)];
    const role = roleIn(tokens[at]!);
    // A street's name alone does not mean each shop on it, nor half a word every thing of a kind.
    if (role === Role.street && !index) return undefined;
    if (role === Role.kind && fit !== Fit.exact && !index) return undefined;
    if (fit === Fit.slip) slips++;
    if (fit === Fit.begun) cost += COSTS.begun;
    if (role === Role.kind) cost += COSTS.kindWord;
    if (role === Role.street && streetWords++ < 2) cost += COSTS.streetWord;
    if (role === Role.proper || role === Role.street) {
      cost += orderCost(tokens, previousInOrder, at);
      previousInOrder = at;
    } else if (roleIn(tokens[at + 1]!) === role && previous + 1 !== at && index < terms.length - 1)
      cost += terms[index + 1]!.fits[wordIn(tokens[at + 1]!)] || !index ? 0 : COSTS.gap;
    letters += term.text.length;
    used |= 1 << (at - name.start);
    previous = at;
  }
  if (slips && letters < MIN_LETTERS_FOR_SLIP) return undefined;
  if (streetWords && previous + 1 < name.end) cost += COSTS.streetWordLeftOut;
  const [leftOut, whole] = leftOutCost(tokens, name, used);
  cost += leftOut + slips * COSTS.slip;
  return cost <= MAX_COST ? { cost, slips, whole } : undefined;
}
