import { formatNumber, formatVietnamTime, formatVnd, type Language } from '@multiservice/domain';
import { useUiLanguage } from './language';

type Moment = string | number | Date;

/** Times are Vietnam's, wherever the phone is. */
interface Format {
  money: (amountVnd: number) => string;
  number: (value: number) => string;
  distance: (km: number) => string;
  time: (moment: Moment) => string;
  date: (moment: Moment) => string;
  dateTime: (moment: Moment) => string;
}

const toTenths = (value: number): number => Math.round(value * 10) / 10;

const formatIn = (language: Language): Format => ({
  money: (amountVnd) => formatVnd(amountVnd, language),
  number: (value) => formatNumber(toTenths(value), language),
  distance: (km) => `${formatNumber(toTenths(km), language)} km`,
  time: (moment) => formatVietnamTime(moment, 'HH:mm'),
  date: (moment) => formatVietnamTime(moment, 'dd/MM/yyyy'),
  dateTime: (moment) => formatVietnamTime(moment, 'HH:mm, dd/MM/yyyy'),
});

const FORMATS = { en: formatIn('en'), vi: formatIn('vi') };

export const useFormat = (): Format => FORMATS[useUiLanguage()];
