// The many ways of writing one thing. Names and queries are both brought to the standard way.

/** Finds the longest of its phrases that starts at a given word. */
export class PhraseTable<Value> {
  private readonly byFirstWord = new Map<string, { words: string[]; value: Value }[]>();

  constructor(phrases: Iterable<readonly [phrase: string, value: Value]>) {
    for (const [phrase, value] of phrases) {
      const words = phrase.split(' ');
      const rivals = [...(this.byFirstWord.get(words[0]!) ?? []), { words, value }];
      this.byFirstWord.set(
        words[0]!,
        rivals.sort((a, b) => b.words.length - a.words.length),
      );
    }
  }

  at(words: readonly string[], start: number): { words: string[]; value: Value } | undefined {
    return this.byFirstWord
      .get(words[start]!)
      ?.find((phrase) => phrase.words.every((word, index) => words[start + index] === word));
  }
}

/** The standard spelling, then its abbreviations and variants. */
// prettier-ignore
const SPELLINGS: Record<string, string> = {
  'benh vien': 'bv', 'benh vien da khoa': 'bvdk', 'dai hoc': 'dh', 'dai hoc quoc gia': 'dhqg',
  'dai hoc bach khoa': 'dhbk', 'dai hoc su pham': 'dhsp', 'khoa hoc tu nhien': 'khtn',
  'cao dang': 'cd', thpt: 'trung hoc pho thong|ptth', thcs: 'trung hoc co so',
  'ky tuc xa': 'ktx|ki tuc xa', 'khach san': 'ks', 'ben xe': 'bx|bxe', 'cong vien': 'cv',
  'chung cu': 'cc', 'san bay': 'sb|cang hang khong', 'san van dong': 'svd',
  'trung tam thuong mai': 'tttm', 'khu cong nghiep': 'kcn', 'khu che xuat': 'kcx',
  'khu do thi': 'kdt', 'khu dan cu': 'kdc', 'khu du lich': 'kdl', 'cong ty': 'cty',
  ubnd: 'uy ban nhan dan|uy ban', 'trung uong': 'tw', 'ca phe': 'cafe|caphe|cf',
  'cay xang': 'tram xang|tram xang dau|cua hang xang dau|chxd', 'nga tu': 'nga 4', 'nga ba': 'nga 3',
  'quoc lo': 'ql', 'quoc lo 1': 'quoc lo 1a|ql 1a',
  'tinh lo': 'tl|dt|duong tinh', 'thanh pho': 'tp', 'thi xa': 'tx',
  'thanh pho ho chi minh': 'tphcm|hcmc', 'ho chi minh': 'hcm|hochiminh',
  'sai gon': 'saigon|sg', 'ha noi': 'hanoi|hn', 'da nang': 'danang|dn', 'hai phong': 'haiphong',
  'da lat': 'dalat', 'hoi an': 'hoian', 'ha long': 'halong', 'sa pa': 'sapa', 'viet nam': 'vietnam|vn',
  'buon ma thuot': 'bmt|buon me thuot|ban me thuot', 'ba ria vung tau': 'brvt',
  'dak lak': 'daklak|dac lac', 'quy nhon': 'qui nhon', coopmart: 'co opmart|coop mart|co op mart',
  'cach mang thang 8': 'cach mang thang tam|cmt8|cmt 8', 'xo viet nghe tinh': 'xvnt',
  'nam ky khoi nghia': 'nkkn|nam ki khoi nghia', 'nguyen thi minh khai': 'ntmk',
  'dien bien phu': 'dbp', '3/2': 'ba thang hai', '2/9': 'hai thang chin',
  '30/4': 'ba muoi thang tu|30 thang tu',
};

/** English puts these after the name, and Vietnamese before it. */
// prettier-ignore
const TRANSLATIONS: Record<string, string> = {
  cho: 'market', 'cho dem': 'night market', 'cho noi': 'floating market',
  'san bay': 'airport|international airport', 'benh vien': 'hospital|general hospital',
  'phong kham': 'clinic', 'nha thuoc': 'pharmacy', 'dai hoc': 'university', 'cao dang': 'college',
  truong: 'school', thpt: 'high school', 'truong tieu hoc': 'primary school',
  ga: 'station|train station|railway station', 'ben xe': 'bus station|coach station|bus terminal',
  'cay xang': 'gas station|petrol station', pha: 'ferry', 'khach san': 'hotel',
  'nha hang': 'restaurant', 'ca phe': 'coffee|coffee shop', 'sieu thi': 'supermarket',
  'ngan hang': 'bank', 'buu dien': 'post office', 'bao tang': 'museum', 'thu vien': 'library',
  'nha hat': 'theatre|theater|opera house', 'san van dong': 'stadium', 'cong vien': 'park',
  chua: 'pagoda', den: 'temple', 'nha tho': 'church|cathedral', ho: 'lake', cau: 'bridge',
  'bai bien': 'beach', dao: 'island', nui: 'mountain', thac: 'waterfall', 'quang truong': 'square',
  'toa nha': 'building', 'chung cu': 'apartment|apartments', 'dai su quan': 'embassy',
  'pho di bo': 'walking street', duong: 'street|road|st|rd|avenue|boulevard', 'quoc lo': 'highway',
};

const tableOf = (spellings: Record<string, string>): PhraseTable<string[]> =>
  new PhraseTable(
    Object.entries(spellings).flatMap(([standard, others]) =>
      others.split('|').map((other) => [other, standard.split(' ')] as const),
    ),
  );

const spellings = tableOf(SPELLINGS);
const translations = tableOf(TRANSLATIONS);

export const ENGLISH_WORDS = Object.values(TRANSLATIONS).flatMap((words) => words.split(/[| ]/));

/** What these mean before a number: "Q.1", "District 1", "P.12", "Đường số 7". */
const BEFORE_NUMBER = new Map<string, string[]>([
  ...['q', 'district', 'dist'].map((word): [string, string[]] => [word, ['quan']]),
  ...['p', 'f', 'ward'].map((word): [string, string[]] => [word, ['phuong']]),
  ['so', []],
]);

const JOINED_NUMBER = /^(q|p|f|ql|dt|tl|quan|phuong|district)(\d+[a-z]?)$/;

export const hasDigit = (word: string | undefined): boolean => !!word && /\d/.test(word);

const splitJoinedNumbers = (words: readonly string[]): readonly string[] =>
  words.some((word) => JOINED_NUMBER.test(word))
    ? words.flatMap((word) => JOINED_NUMBER.exec(word)?.slice(1) ?? word)
    : words;

export function standardWords(written: readonly string[]): string[] {
  const words = splitJoinedNumbers(written);
  const front: string[] = [];
  const rest: string[] = [];
  for (let at = 0; at < words.length; at++) {
    const word = words[at]!;
    const translation = translations.at(words, at);
    const phrase = translation ?? spellings.at(words, at);
    if (phrase) {
      (translation ? front : rest).push(...phrase.value);
      at += phrase.words.length - 1;
    } else if (words[at + 1] === 'thang' && hasDigit(word) && hasDigit(words[at + 2])) {
      rest.push(`${word}/${words[(at += 2)]}`);
    } else if (BEFORE_NUMBER.has(word) && hasDigit(words[at + 1])) {
      rest.push(...BEFORE_NUMBER.get(word)!, words[++at]!.replace(/^0+(?=\d)/, ''));
    } else rest.push(word);
  }
  return front.length ? [...front, ...rest] : rest;
}
