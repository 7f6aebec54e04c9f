import { kmBetween, MAX_QUERY_LENGTH, type FoundAddress, type LatLng } from '@multiservice/domain';
import { AreaIndex } from './area-index';
import { foundAt, foundEntry } from '../found-address';
import type { Gazetteer } from '../gazetteer';
import { mergeDuplicates } from './duplicates';
import { HouseNumbers } from './house-numbers';
import { NameIndex } from './name-index';
import { looserReadingsOf, readingsOf, type Reading } from './query';
import { Ranking, type Match, type Split } from './ranking';
import { Vocabulary } from './vocabulary';
import { remembering } from './words';

const MAX_RESULTS = 8;

export class AddressSearch {
  private readonly vocabulary = new Vocabulary();
  private readonly areas: AreaIndex;
  private readonly names: NameIndex;
  private readonly houseNumbers: HouseNumbers;

  constructor(private readonly gazetteer: Gazetteer) {
    // The name index comes last, because it sizes its tables by the finished vocabulary.
    this.areas = new AreaIndex(gazetteer.areas, this.vocabulary);
    this.names = new NameIndex(gazetteer.entries, this.vocabulary);
    this.houseNumbers = new HouseNumbers(gazetteer);
  }

  search(query: string, near?: LatLng): FoundAddress[] {
    if (query.length > MAX_QUERY_LENGTH) return [];
    const typed = query.normalize('NFC').replace(/\s+/g, ' ').trim();
    let matches = this.rank(typed, readingsOf(typed, this.vocabulary), near);
    if (!matches.length) matches = this.rank(typed, looserReadingsOf(typed, this.vocabulary), near);
    return mergeDuplicates(matches)
      .slice(0, MAX_RESULTS)
      .map((group) => this.present(group))
      .map((found) => (near ? { ...found, distanceKm: kmBetween(near, found) } : found));
  }

  private rank(typed: string, readings: Reading[], near: LatLng | undefined): Match[] {
    const finished = remembering((word) => this.vocabulary.termOf(word, false));
    const unfinished = remembering((word) => this.vocabulary.termOf(word, true));
    const splits = readings.flatMap(({ number, words, cost }) => {
      const terms = words.map((word, at) => (at < words.length - 1 ? finished : unfinished)(word));
      const whole: Split = { number, name: terms, cost };
      const endings = this.areas.endingsOf(terms);
      return [
        whole,
        ...endings.map((areas) => ({ ...whole, name: terms.slice(0, areas.start), areas })),
      ];
    });
    return new Ranking(this.names, typed, near).rank(splits);
  }

  private present(group: Match[]): FoundAddress {
    const { entry, number, cost } = group[0]!;
    if (!number) return foundEntry(entry);
    // A stretch that fits the words worse lies outside the area that was named.
    const stretches = group.filter((match) => match.cost < cost + 1).map((match) => match.entry);
    const { stretch, point, exact } = this.houseNumbers.locate(number, stretches);
    const ward = point === stretch ? stretch.ward : this.gazetteer.wardAt(point);
    const found = foundAt(point, `${number.text} ${entry.name}`, ward.line);
    return exact ? found : { ...found, needsPin: true };
  }
}
