import { refusal } from './sentence';

export const ORDER_REFUSALS = {
  outside_vietnam: refusal(400, 'This place is outside Vietnam', 'Địa điểm này nằm ngoài Việt Nam'),
  trip_too_short: refusal(
    400,
    'The pickup and the drop-off are less than 100 m apart',
    'Điểm đón và điểm đến cách nhau chưa tới 100 m',
  ),
  trip_too_long: refusal(
    400,
    'A trip can be at most {maxKm} km',
    'Một chuyến dài tối đa {maxKm} km',
  ),
  shop_too_far: refusal(
    400,
    'This shop delivers within {maxKm} km',
    'Cửa hàng chỉ giao trong phạm vi {maxKm} km',
  ),
  price_changed: refusal(
    409,
    'The price is now {totalVnd} VND. Check it and confirm again',
    'Giá hiện là {totalVnd} ₫. Vui lòng kiểm tra rồi xác nhận lại',
  ),
  ride_in_progress: refusal(
    409,
    'You already have a ride under way',
    'Bạn đang có một chuyến đi chưa kết thúc',
  ),
  too_many_orders: refusal(
    409,
    'You can have {max} active orders at a time',
    'Bạn chỉ có thể có {max} đơn đang diễn ra cùng lúc',
  ),
  order_abandoned: refusal(
    409,
    'This request timed out and was withdrawn. Book again',
    'Yêu cầu này đã quá hạn và được thu hồi. Vui lòng đặt lại',
  ),
  order_ended: refusal(409, 'This order has already ended', 'Đơn này đã kết thúc'),
  step_not_next: refusal(
    409,
    'That is not the next step of this order',
    'Đây không phải bước tiếp theo của đơn',
  ),
  step_not_yours: refusal(
    403,
    'That step is not yours to take',
    'Bạn không thực hiện được bước này',
  ),
  too_late_to_cancel: refusal(
    409,
    'An order that is under way cannot be cancelled. You can report a problem',
    'Không thể hủy đơn đang trên đường. Bạn có thể báo sự cố',
  ),
  reason_required: refusal(400, 'Give a reason for cancelling', 'Vui lòng cho biết lý do hủy'),
  not_completed: refusal(
    409,
    'You can rate an order once it is completed',
    'Bạn có thể đánh giá sau khi đơn hoàn tất',
  ),
  already_rated: refusal(409, 'You already rated this order', 'Bạn đã đánh giá đơn này'),
  cannot_report: refusal(
    409,
    'You can report an order while it is under way, or within 7 days of completion',
    'Bạn có thể báo sự cố khi đơn đang trên đường hoặc trong 7 ngày sau khi hoàn tất',
  ),
  already_reported: refusal(409, 'You already reported this order', 'Bạn đã báo sự cố cho đơn này'),
  offer_closed: refusal(409, 'This offer is no longer open', 'Cuốc này không còn nữa'),
  offer_unknown: refusal(404, 'This offer is no longer open', 'Cuốc này không còn nữa'),
  location_needed: refusal(
    400,
    'Allow location to go online',
    'Hãy cho phép truy cập vị trí để bật nhận việc',
  ),
  chat_closed: refusal(
    409,
    'This order has ended, and its chat with it',
    'Đơn đã kết thúc nên không thể nhắn tin nữa',
  ),
  calling_unavailable: refusal(
    409,
    'Calling unavailable, use chat',
    'Không gọi được, hãy dùng tin nhắn',
  ),
};
