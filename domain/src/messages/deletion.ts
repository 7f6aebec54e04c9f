import { refusal } from './sentence';

export const DELETION_REFUSALS = {
  deletion_blocked: refusal(
    409,
    'Unfinished orders and bookings must end first ({count} left)',
    'Cần kết thúc các đơn và đặt chỗ đang dở trước (còn {count})',
  ),
  deletion_waits: refusal(
    409,
    "Decide this account's top-ups, withdrawals and reports first ({count} left)",
    'Hãy xử lý các yêu cầu nạp, rút tiền và báo cáo của tài khoản này trước (còn {count})',
  ),
  receipt_format: refusal(
    400,
    'A receipt code has 16 letters and digits',
    'Mã biên nhận gồm 16 chữ cái và chữ số',
  ),
  receipt_unknown: refusal(
    404,
    'No request has this code. If you were given a newer code, use that one',
    'Không có yêu cầu nào mang mã này. Nếu bạn đã nhận mã mới hơn, hãy dùng mã đó',
  ),
  receipt_not_erased: refusal(
    409,
    'This account was not erased, so its owner can withdraw in the app',
    'Tài khoản này chưa bị xóa, chủ tài khoản có thể rút tiền trong ứng dụng',
  ),
  receipt_paid_out: refusal(409, 'This balance was already paid out', 'Số dư này đã được chi trả'),
  receipt_left_nothing: refusal(
    409,
    'This account left no balance',
    'Tài khoản này không còn số dư',
  ),
};
