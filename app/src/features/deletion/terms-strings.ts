import { defineStrings } from '../../shared/i18n';

export const useTerms = defineStrings({
  en: {
    erased: 'What is erased',
    erasedIdentity: 'Your name and phone number, and your sign-in on every device',
    erasedPlaces: 'Your saved places, and the addresses and recipients on your orders and bookings',
    erasedDriver: 'Your plate, document photo, position and rating',
    erasedShop: 'Your business name and address, your photos and everything you list',
    erasedWords: 'Your chats, on both sides, and notes and reviews by you or about you',
    erasedBank: 'Your bank details and transfer references',
    kept: 'What is kept, without your name',
    keptOrders:
      "The type, amount, distance, date and stars of each order and booking, because they are other people's receipts and earnings too",
    keptLedger: 'The amounts and dates in your wallet, because the accounts must add up',
    keptBackups:
      'Backups hold older copies until they expire. If one is restored, you are erased again',
    when: 'When',
    dueBy: 'We decide within {days} days, by {date}',
    dueWithin: 'We decide within {days} days',
    meanwhile:
      'Until then you can withdraw money or change your mind, but not order, work or top up',
    afterwards: 'Erasure cannot be undone. Your phone number can then start a new, empty account',
  },
  vi: {
    erased: 'Những gì sẽ bị xóa',
    erasedIdentity: 'Tên, số điện thoại và phiên đăng nhập trên mọi thiết bị',
    erasedPlaces: 'Địa điểm đã lưu, địa chỉ và người nhận trong các đơn và đặt chỗ của bạn',
    erasedDriver: 'Biển số, ảnh giấy tờ, vị trí và điểm đánh giá',
    erasedShop: 'Tên và địa chỉ kinh doanh, hình ảnh và mọi thứ bạn đăng bán',
    erasedWords: 'Tin nhắn của cả hai bên, ghi chú và nhận xét do bạn viết hoặc viết về bạn',
    erasedBank: 'Thông tin ngân hàng và nội dung chuyển khoản',
    kept: 'Những gì được giữ lại, không kèm tên bạn',
    keptOrders:
      'Loại, số tiền, quãng đường, ngày và số sao của từng đơn và đặt chỗ, vì đó cũng là biên nhận và thu nhập của người khác',
    keptLedger: 'Số tiền và ngày giao dịch trong ví, để sổ sách luôn khớp',
    keptBackups:
      'Bản sao lưu còn giữ dữ liệu cũ đến khi hết hạn. Nếu khôi phục, dữ liệu của bạn sẽ bị xóa lại',
    when: 'Khi nào',
    dueBy: 'Chúng tôi xử lý trong {days} ngày, chậm nhất là {date}',
    dueWithin: 'Chúng tôi xử lý trong {days} ngày',
    meanwhile:
      'Trong lúc chờ, bạn có thể rút tiền hoặc đổi ý, nhưng không thể đặt đơn, nhận việc hay nạp tiền',
    afterwards: 'Đã xóa thì không thể khôi phục. Số điện thoại của bạn có thể tạo tài khoản mới',
  },
});
