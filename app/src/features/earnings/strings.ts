import { defineStrings } from '../../shared/i18n';

export const useStrings = defineStrings({
  en: {
    earnings: 'Earnings',
    period: 'Period',
    days: 'By day',
    weeks: 'By week',
    today: 'Today',
    thisWeek: 'This week',
    weekOf: 'Week of {date}',
    jobs: { one: '1 job completed', other: '{count} jobs completed' },
    passFees: 'Day passes',
    afterFees: 'After day passes',
  },
  vi: {
    earnings: 'Thu nhập',
    period: 'Kỳ',
    days: 'Theo ngày',
    weeks: 'Theo tuần',
    today: 'Hôm nay',
    thisWeek: 'Tuần này',
    weekOf: 'Tuần từ {date}',
    jobs: '{count} đơn hoàn tất',
    passFees: 'Phí vé ngày',
    afterFees: 'Sau khi trừ vé ngày',
  },
});
