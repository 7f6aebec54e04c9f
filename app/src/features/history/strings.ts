import { defineStrings } from '../../shared/i18n';

export const useStrings = defineStrings({
  en: {
    history: 'History',
    service: 'Service',
    empty: 'Nothing here yet',
    emptyHint: 'Your orders and their receipts will appear here',
  },
  vi: {
    history: 'Lịch sử',
    service: 'Dịch vụ',
    empty: 'Chưa có gì ở đây',
    emptyHint: 'Các đơn và biên nhận của bạn sẽ hiện ở đây',
  },
});
