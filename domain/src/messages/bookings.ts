import { refusal } from './sentence';

export const BOOKING_REFUSALS = {
  business_closed: refusal(
    409,
    'This business is not taking bookings right now',
    'Đơn vị này hiện không nhận đặt chỗ',
  ),
  service_not_approved: refusal(
    400,
    'You are not approved for this service',
    'Bạn chưa được duyệt cho dịch vụ này',
  ),
  unit_not_for_service: refusal(
    400,
    'Hotels and rentals are priced by the night or day',
    'Khách sạn và thuê xe tính giá theo đêm hoặc ngày',
  ),
  too_many_offerings: refusal(
    409,
    'You can have {max} offerings',
    'Bạn chỉ có thể có {max} dịch vụ',
  ),
  too_many_slots: refusal(
    409,
    'An offering can have {max} upcoming slots',
    'Mỗi dịch vụ có tối đa {max} khung giờ sắp tới',
  ),
  end_before_start: refusal(
    400,
    'The end must be after the start',
    'Thời điểm kết thúc phải sau thời điểm bắt đầu',
  ),
  date_in_past: refusal(400, 'That time has already passed', 'Thời điểm này đã qua'),
  date_has_slot: refusal(
    409,
    'One of these dates is already open. Change its capacity instead',
    'Có ngày đã được mở rồi. Hãy sửa số chỗ của ngày đó',
  ),
  slot_unknown: refusal(
    409,
    'This slot is not offered on that date. Choose another',
    'Ngày đó không có khung giờ này. Vui lòng chọn lại',
  ),
  dates_not_open: refusal(
    409,
    'Some of these dates are not open for booking',
    'Có ngày trong khoảng này chưa mở đặt chỗ',
  ),
  slot_full: refusal(
    409,
    'Not enough places left ({left}). Choose another time or a lower quantity',
    'Không đủ chỗ (còn {left}). Hãy chọn thời gian khác hoặc giảm số lượng',
  ),
  below_booked: refusal(
    409,
    'The capacity cannot be less than what is already booked',
    'Số chỗ không thể ít hơn số đã được đặt',
  ),
  has_bookings: refusal(
    409,
    'This has unfinished bookings. Complete or cancel them first',
    'Vẫn còn đặt chỗ chưa kết thúc. Hãy hoàn tất hoặc hủy trước',
  ),
  booking_ended: refusal(409, 'This booking has already ended', 'Đặt chỗ này đã kết thúc'),
  booking_started: refusal(
    409,
    'A booking that has started cannot be cancelled',
    'Không thể hủy đặt chỗ đã bắt đầu',
  ),
};
