import { fold, LANGUAGES, type ServiceType } from '@multiservice/domain';
import { useCommon } from '../../shared/i18n';

/** The services in the order of their tiles, each with other words that people search it by. */
const OTHER_WORDS: Record<ServiceType, string> = {
  ride: 'taxi car motorbike bike xe ôm gọi xe máy ô tô',
  private_driver: 'chauffeur lái xe',
  food: 'restaurant meal takeaway quán nhà hàng thức ăn',
  goods: 'parcel package send courier ship gửi hàng',
  grocery: 'groceries supermarket siêu thị tạp hóa',
  car_rental: 'rent hire tự lái',
  housekeeping: 'cleaning cleaner maid dọn dẹp nhà vệ sinh',
  medical: 'doctor clinic nurse health bác sĩ phòng khám',
  hotel: 'room stay đặt phòng nhà nghỉ',
  travel: 'tour trip holiday tham quan',
};

export const SERVICES = Object.keys(OTHER_WORDS) as ServiceType[];

const wordsOf = (text: string): string[] => fold(text).match(/[a-z0-9]+/g) ?? [];

/** The services that have a word starting with each typed word, in either language. */
export function findServices(typed: string): ServiceType[] {
  const wanted = wordsOf(typed);
  if (wanted.length === 0) return [];
  return SERVICES.filter((type) => {
    const names = LANGUAGES.map((language) => useCommon.in(language)(type));
    const words = wordsOf([...names, OTHER_WORDS[type]].join(' '));
    return wanted.every((start) => words.some((word) => word.startsWith(start)));
  });
}
