// Words that say what kind of thing a name belongs to. People add them and leave them out freely.
import { PhraseTable } from './phrases';

/** What may be typed for a thing of this category, though its name does not say so. */
// prettier-ignore
const KINDS: Record<string, string> = {
  street: 'duong|pho|dai lo', alley: 'hem|ngo|kiet|ngach', airport: 'san bay quoc te|san bay',
  airport_terminal: 'nha ga|terminal', station: 'nha ga|ga tau|ga', bus_station: 'ben xe khach|ben xe',
  bus_stop: 'tram xe buyt', ferry: 'ben pha|ben tau|pha', market: 'cho', supermarket: 'sieu thi',
  mall: 'trung tam thuong mai|sieu thi|toa nha|mall', building: 'toa nha|chung cu|tower',
  hospital: 'benh vien', clinic: 'phong kham', pharmacy: 'nha thuoc',
  university: 'truong dai hoc|dai hoc', school: 'truong', hotel: 'khach san',
  restaurant: 'nha hang|quan an', cafe: 'quan ca phe|ca phe', bar: 'quan bar|bar',
  bank: 'ngan hang', fuel: 'cay xang', post: 'buu dien', park: 'cong vien', lake: 'ho',
  island: 'dao', attraction: 'khu du lich', neighbourhood: 'khu do thi', village: 'thon|lang|ap',
  town: 'thanh pho|thi tran', city: 'thanh pho|city', province: 'thanh pho|tinh|city|province',
  district: 'quan|huyen|district', ward: 'phuong|xa|ward',
};

/** These words are too often the start of a name to be taken for "any of these near me". */
const NOT_BROWSED = ['street', 'alley', 'village', 'town', 'city', 'province', 'district', 'ward'];

export const kindWordsOf = (category: string): string[] =>
  Object.hasOwn(KINDS, category) ? [...new Set(KINDS[category]!.split(/[| ]/))] : [];

/** The categories that a query such as "sân bay" or "cây xăng" asks for as a whole. */
export const categoriesCalled = (words: string): string[] =>
  Object.keys(KINDS).filter(
    (category) => !NOT_BROWSED.includes(category) && KINDS[category]!.split('|').includes(words),
  );

const tableOf = (phrases: string): PhraseTable<true> =>
  new PhraseTable(phrases.split(/\s*\|\s*/).map((phrase) => [phrase, true]));

export const AREA_TITLES = tableOf(
  'phuong|xa|dac khu|thi tran|quan|huyen|thi xa|thanh pho|tinh|p|q|h|x|tt',
);
const STREET_TITLES = tableOf('duong|pho|dai lo');
/** These are also common syllables of names, so they count only at the start of one. */
const PLACE_TITLES = tableOf('cho|chua|den|ho|cau|ga|truong|quan|thon|ap|dao|the');
const ANYWHERE = tableOf(
  `benh vien|da khoa|phong kham|nha thuoc|truong dai hoc|dai hoc|truong cao dang|cao dang|thpt|thcs|
  tieu hoc|mam non|san bay|quoc te|ben xe|nha ga|khach san|nha hang|nha nghi|ca phe|sieu thi|
  trung tam thuong mai|trung tam|ngan hang|buu dien|bao tang|nha tho|cong vien|san van dong|toa nha|
  chung cu|khu do thi|khu du lich|bai bien|cay xang|cua hang|cong ty|thanh pho|hotel|coffee|
  restaurant|tower|building|plaza|center|centre|mall|resort`,
);

/** For each word of a name, whether it only says what kind of thing this is. */
export function markTitles(words: readonly string[], category: string): boolean[] {
  const onStreet = category === 'street' || category === 'alley';
  const inArea = category === 'ward' || category === 'district' || category === 'province';
  const opening = onStreet ? STREET_TITLES : inArea ? AREA_TITLES : PLACE_TITLES;
  const marks = words.map(() => false);
  for (let at = 0; at < words.length; at++) {
    const title =
      (onStreet || inArea ? undefined : ANYWHERE.at(words, at)) ??
      (at ? undefined : opening.at(words, 0));
    if (!title) continue;
    marks.fill(true, at, at + title.words.length);
    at += title.words.length - 1;
  }
  return marks.includes(false) ? marks : marks.fill(false);
}
