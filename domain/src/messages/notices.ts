import { sentence } from './sentence';

export const NOTICE_TEXTS = {
  application_approved: sentence(
    "You are approved. Buy today's pass to start",
    'Hồ sơ đã được duyệt. Mua vé ngày để bắt đầu',
  ),
  application_rejected: sentence(
    'Your application needs changes: {reason}',
    'Hồ sơ của bạn cần chỉnh sửa: {reason}',
  ),
  account_suspended: sentence(
    'Your account was suspended: {reason}',
    'Tài khoản của bạn đã bị tạm khóa: {reason}',
  ),
  account_restored: sentence(
    'Your account was restored: {reason}',
    'Tài khoản của bạn đã được mở lại: {reason}',
  ),
  topup_confirmed: sentence('{amount} was added to your wallet', 'Đã cộng {amount} vào ví của bạn'),
  topup_rejected: sentence(
    'Your top-up of {amount} was rejected: {reason}',
    'Yêu cầu nạp {amount} bị từ chối: {reason}',
  ),
  payout_sent: sentence(
    '{amount} was sent to your bank account',
    'Đã chuyển {amount} vào tài khoản ngân hàng của bạn',
  ),
  payout_rejected: sentence(
    'Your withdrawal of {amount} is back in your wallet: {reason}',
    'Khoản rút {amount} đã được hoàn về ví: {reason}',
  ),
  pass_ending: sentence(
    "Today's pass ends at midnight, and you will go offline",
    'Vé hôm nay hết hạn lúc nửa đêm, khi đó bạn sẽ ngừng nhận việc',
  ),
  pass_ended: sentence(
    'Your pass ended at midnight. Buy a new one to go online',
    'Vé ngày đã hết hạn lúc nửa đêm. Mua vé mới để nhận việc',
  ),
  order_placed: sentence('You have a new order', 'Bạn có đơn hàng mới'),
  driver_found: sentence('A driver accepted your order', 'Tài xế đã nhận đơn của bạn'),
  merchant_accepted: sentence(
    'The shop is preparing your order',
    'Cửa hàng đang chuẩn bị đơn của bạn',
  ),
  order_ready: sentence('The order is ready for pickup', 'Đơn hàng đã sẵn sàng để lấy'),
  order_completed: sentence('Your order is complete', 'Đơn của bạn đã hoàn tất'),
  order_cancelled: sentence('An order of yours was cancelled', 'Một đơn của bạn đã bị hủy'),
  no_provider: sentence(
    'Nobody could take your order. You were not charged',
    'Chưa có ai nhận đơn của bạn. Bạn không bị tính tiền',
  ),
  courier_overdue: sentence(
    'No courier yet. Deliver the order yourself or cancel it',
    'Chưa có tài xế. Bạn hãy tự giao hoặc hủy đơn',
  ),
  report_upheld: sentence(
    'A report on your order was upheld',
    'Báo cáo sự cố về đơn của bạn đã được chấp nhận',
  ),
  report_rejected: sentence(
    'Your report was not upheld: {reason}',
    'Báo cáo sự cố của bạn không được chấp nhận: {reason}',
  ),
  booking_requested: sentence('You have a new booking request', 'Bạn có yêu cầu đặt chỗ mới'),
  booking_confirmed: sentence('Your booking is confirmed', 'Đặt chỗ của bạn đã được xác nhận'),
  booking_declined: sentence('Your booking was declined', 'Đặt chỗ của bạn đã bị từ chối'),
  booking_cancelled: sentence('A booking of yours was cancelled', 'Một đặt chỗ của bạn đã bị hủy'),
  booking_completed: sentence('Your booking is complete', 'Đặt chỗ của bạn đã hoàn tất'),
  deletion_rejected: sentence(
    'Your deletion request was rejected: {reason}',
    'Yêu cầu xóa tài khoản bị từ chối: {reason}',
  ),
};
