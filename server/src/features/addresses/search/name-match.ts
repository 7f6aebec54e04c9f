import { isStreet } from '../gazetteer';
import { Role, roleIn, wordIn, type NameIndex } from './name-index';
import { Fit, type Term } from './vocabulary';

/** What each departure from the plain name costs, in points of the search's score. */
export const COSTS = {
  slip: 3,
  begun: 0.7,
  kindWord: 0.2,
  lateTitle: 0.4,
  street: 1,
  streetLeftOut: 1.2,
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

/** Tokens in use are noted in the bits of one integer. */
const MAX_TOKENS = 31;

/** By role: the name itself before its kind, and its kind before its street. */
const ROLE_PREFERENCE = [3, 3, 1, 0];

/** The unused token that suits a term best: a good fit, in the name, and in step with its neighbours. */
function bestToken(
  tokens: Int32Array,
  term: Term,
  next: Term | undefined,
  previous: number,
  used: number,
): number {
  let best = -1;
  let bestWorth = 0;
  for (let at = 0; at < Math.min(tokens.length, MAX_TOKENS); at++) {
    const fit = term.fits[wordIn(tokens[at]!)];
    if (!fit || used & (1 << at)) continue;
    const leadsOn = at + 1 < tokens.length && next?.fits[wordIn(tokens[at + 1]!)];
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

/** A bit for each token that has the role. */
function bitsOf(tokens: Int32Array, role: number): number {
  let bits = 0;
  for (let at = 0; at < Math.min(tokens.length, MAX_TOKENS); at++)
    if (roleIn(tokens[at]!) === role) bits |= 1 << at;
  return bits;
}

const countOf = (bits: number): number => (bits ? 1 + countOf(bits & (bits - 1)) : 0);
const lowestOf = (bits: number): number => bits & -bits;

function properLeftOutCost(tokens: Int32Array, used: number): number {
  const proper = bitsOf(tokens, Role.proper);
  const opening = used & lowestOf(proper) ? 0 : COSTS.openingLeftOut;
  return opening + (COSTS.nameLeftOut * countOf(proper & ~used)) / countOf(proper);
}

/** A place's street is named to its end, and by more than one stray word. */
function streetCost(tokens: Int32Array, used: number): number {
  const typed = countOf(bitsOf(tokens, Role.street) & used);
  if (!typed) return 0;
  return COSTS.street + (typed > 1 && used & (1 << (tokens.length - 1)) ? 0 : COSTS.streetLeftOut);
}

/**
 * The cost of reading the terms as this name, which is infinite when they are not plausibly that.
 * `finished` says that an area follows, so that the name is not still being typed.
 */
export function matchName(
  names: NameIndex,
  name: number,
  terms: readonly Term[],
  finished: boolean,
): number {
  const tokens = names.tokensOf(name);
  let cost = 0;
  let slipped = false;
  let letters = 0;
  let used = 0;
  let previous = -1;
  let previousInOrder = -1;
  for (let index = 0; index < terms.length; index++) {
    const term = terms[index]!;
    const at = bestToken(tokens, term, terms[index + 1], previous, used);
    if (at < 0) return Infinity;
    const fit = term.fits[wordIn(tokens[at]!)];
    const role = roleIn(tokens[at]!);
    // A street's name alone does not mean each shop on it.
    if (role === Role.street && !index) return Infinity;
    if (fit !== Fit.exact) cost += fit === Fit.slip ? COSTS.slip : COSTS.begun;
    if (role === Role.kind) cost += COSTS.kindWord;
    if (role === Role.proper || role === Role.street) {
      cost += orderCost(tokens, previousInOrder, at);
      previousInOrder = at;
    } else if (previousInOrder >= 0 && at < previousInOrder) cost += COSTS.lateTitle;
    slipped ||= fit === Fit.slip;
    letters += term.text.length;
    used |= 1 << at;
    previous = at;
  }
  const titles = bitsOf(tokens, Role.title);
  if (previousInOrder < 0 && !(used & titles)) return Infinity;
  if (slipped && letters < MIN_LETTERS_FOR_SLIP) return Infinity;
  const onStreet = isStreet(names.entryOf(name));
  const leftOut = properLeftOutCost(tokens, used);
  if (finished && leftOut && (slipped || (onStreet && leftOut > 1.7))) return Infinity;
  const titleCost = titles & ~used && !onStreet ? COSTS.titleLeftOut : 0;
  return cost + leftOut + titleCost + streetCost(tokens, used);
}
