import { defineStrings } from '../i18n';

export const useStrings = defineStrings({
  en: {
    alreadyAccepted: 'Your order did go through, and has already been accepted',
    payWith: 'Payment',
    short: 'Your wallet is {amount} short',
    topUp: 'Top up',
  },
  vi: {
    alreadyAccepted: 'Đơn của bạn đã được gửi đi và đã có người nhận',
    payWith: 'Thanh toán',
    short: 'Ví của bạn còn thiếu {amount}',
    topUp: 'Nạp tiền',
  },
});
