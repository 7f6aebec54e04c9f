import { defineStrings } from '../i18n';

export const useStrings = defineStrings({
  en: {
    online: 'Online',
    isOnline: 'You are online',
    isOffline: 'You are offline',
    onlineHint: 'New work can reach you',
    offlineHint: 'Go online to receive work',
    dayPass: 'Day pass',
    passActive: 'Active until 23:59',
    noPass: 'No pass today',
    balance: 'Balance',
    passTerms: 'A pass is {fee} and lasts until midnight. You keep all that you earn.',
    buy: "Buy today's pass · {fee}",
    topUp: 'Top up',
    endsSoon:
      'Your pass ends at midnight. Work you have accepted goes on, and a new pass is one tap here',
    suspended: 'Your account is suspended: {reason}',
    deletionPending: 'You asked to delete your account, so you cannot go online',
  },
  vi: {
    online: 'Nhận việc',
    isOnline: 'Đang nhận việc',
    isOffline: 'Đang nghỉ',
    onlineHint: 'Đơn mới sẽ được gửi đến bạn',
    offlineHint: 'Bật để bắt đầu nhận đơn',
    dayPass: 'Vé ngày',
    passActive: 'Dùng đến 23:59',
    noPass: 'Chưa có vé',
    balance: 'Số dư',
    passTerms: 'Vé ngày giá {fee}, dùng đến nửa đêm. Bạn giữ toàn bộ thu nhập.',
    buy: 'Mua vé hôm nay · {fee}',
    topUp: 'Nạp tiền',
    endsSoon:
      'Vé hết hạn lúc nửa đêm. Đơn đã nhận vẫn tiếp tục, và bạn mua vé mới ngay tại đây chỉ với một chạm',
    suspended: 'Tài khoản của bạn đang bị tạm khóa: {reason}',
    deletionPending: 'Bạn đã yêu cầu xóa tài khoản nên không thể bật nhận việc',
  },
});
