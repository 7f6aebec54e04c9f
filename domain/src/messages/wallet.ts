import { refusal } from './sentence';

export const WALLET_REFUSALS = {
  balance_too_low: refusal(409, 'Your wallet balance is too low', 'Số dư ví không đủ'),
  reference_used: refusal(
    409,
    'This transfer reference was already used',
    'Nội dung chuyển khoản này đã được dùng',
  ),
  too_many_topups: refusal(
    409,
    '{max} top-ups are already waiting for confirmation',
    'Bạn đã có {max} yêu cầu nạp tiền đang chờ xác nhận',
  ),
  top_up_needed: refusal(409, 'Top up to go online', 'Nạp tiền để bật nhận việc'),
  pass_needed: refusal(
    409,
    "Buy today's pass to go online",
    'Mua vé ngày hôm nay để bật nhận việc',
  ),
  pass_already_bought: refusal(
    409,
    "You already bought today's pass",
    'Bạn đã mua vé ngày hôm nay',
  ),
  pass_date_changed: refusal(
    409,
    "That pass is not for today, so nothing was charged. Check today's pass",
    'Vé đó không phải của hôm nay nên bạn chưa bị trừ tiền. Hãy xem lại vé hôm nay',
  ),
  pass_fee_changed: refusal(
    409,
    'The pass now costs {feeVnd} VND. Nothing was charged',
    'Giá vé hiện là {feeVnd} ₫. Bạn chưa bị trừ tiền',
  ),
};
