import { metresBetween } from '@multiservice/domain';
import { isArea, isSettlement, isStreet, type Entry } from '../gazetteer';
import { markTitles } from './kinds';
import { standardWords } from './phrases';
import type { Match } from './ranking';
import { wordsOf } from './words';

/** The same for "ĐH Bách Khoa" and "Trường Đại học Bách khoa". */
export const plainNameOf = (name: string): string =>
  standardWords(wordsOf(name))
    .join(' ')
    .replace(/^(?:truong|toa nha) /, '');

/** How far apart two entries of one name can be and still be the same thing. */
function spreadOf(entry: Entry): number {
  if (isStreet(entry)) return entry.importance > 1.9 ? 4000 : 2000;
  if (isArea(entry) || isSettlement(entry)) return 5000;
  return entry.importance > 1.7 ? 600 : 150;
}

/** Streets and settlements go by their proper names. A market is not the school of the same name. */
function keysOf(entry: Entry): string[] {
  const family = isStreet(entry) ? 'street' : isArea(entry) || isSettlement(entry) ? 'area' : '';
  return [entry.name, ...entry.otherNames].map((name) => {
    if (!family) return plainNameOf(name);
    const words = standardWords(wordsOf(name));
    const titles = markTitles(words, isSettlement(entry) ? 'ward' : entry.category);
    return `${family}:${words.filter((_, at) => !titles[at]).join(' ')}`;
  });
}

/** Groups the stretches of one street, and the several records of one place, keeping the order. */
export function mergeDuplicates(matches: Match[]): Match[][] {
  const groups: { keys: string[]; members: Match[] }[] = [];
  for (const match of matches) {
    const keys = keysOf(match.entry);
    const isClose = ({ entry }: Match): boolean =>
      metresBetween(entry, match.entry) < Math.max(spreadOf(entry), spreadOf(match.entry));
    const [first, ...bridged] = groups.filter(
      (group) => group.keys.some((key) => keys.includes(key)) && group.members.some(isClose),
    );
    if (!first) groups.push({ keys, members: [match] });
    else first.members.push(match, ...bridged.flatMap((group) => group.members.splice(0)));
  }
  return groups.map(({ members }) => members).filter((members) => members.length);
}
