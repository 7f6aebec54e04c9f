import { refusal } from './sentence';

export const ACCOUNT_REFUSALS = {
  code_too_soon: refusal(
    429,
    'A code was just sent. Ask for another in {seconds} s',
    'Mã vừa được gửi. Bạn có thể xin mã mới sau {seconds} giây',
  ),
  too_many_codes: refusal(
    429,
    'Too many codes were sent to this number. Try again in {minutes} min',
    'Số này đã nhận quá nhiều mã. Vui lòng thử lại sau {minutes} phút',
  ),
  code_not_sent: refusal(
    503,
    'We could not send the code. Try again shortly',
    'Chưa gửi được mã. Vui lòng thử lại sau ít phút',
  ),
  code_wrong: refusal(400, 'That code is not right', 'Mã không đúng'),
  code_expired: refusal(
    400,
    'That code no longer works. Ask for a new one',
    'Mã đã hết hiệu lực. Vui lòng xin mã mới',
  ),
  profile_required: refusal(403, 'Set up your profile first', 'Vui lòng hoàn tất hồ sơ trước'),
  role_fixed: refusal(
    409,
    'The role of an account cannot change',
    'Không thể đổi vai trò của tài khoản',
  ),
  account_pending: refusal(
    403,
    'Your application is waiting for approval',
    'Hồ sơ của bạn đang chờ duyệt',
  ),
  account_suspended: refusal(
    403,
    'Your account is suspended',
    'Tài khoản của bạn đang bị tạm khóa',
  ),
  account_deletion_pending: refusal(
    403,
    'Your account is waiting to be deleted',
    'Tài khoản của bạn đang chờ xóa',
  ),
  application_in_use: refusal(
    409,
    'Go offline and finish your work before changing these details',
    'Hãy tắt nhận việc và hoàn tất công việc trước khi đổi các thông tin này',
  ),
  photo_unreadable: refusal(
    400,
    'Use a JPEG, PNG or WebP picture of at most 50 megapixels',
    'Vui lòng dùng ảnh JPEG, PNG hoặc WebP, tối đa 50 megapixel',
  ),
  photo_too_large: refusal(
    413,
    'The picture is larger than {megabytes} MB',
    'Ảnh lớn hơn {megabytes} MB',
  ),
  photo_unknown: refusal(
    400,
    'That photo is gone. Add it again',
    'Ảnh này không còn. Vui lòng thêm lại',
  ),
  too_many_places: refusal(
    409,
    'You can save up to {max} places',
    'Bạn có thể lưu tối đa {max} địa điểm',
  ),
  own_request: refusal(
    403,
    'Another admin must decide on your own account',
    'Việc của chính bạn phải do quản trị viên khác quyết định',
  ),
  already_decided: refusal(409, 'This was already decided', 'Yêu cầu này đã được xử lý'),
  applicant_leaving: refusal(
    409,
    'This applicant has asked to be deleted. Decide on that first',
    'Người này đã yêu cầu xóa tài khoản. Hãy xử lý yêu cầu đó trước',
  ),
  cannot_suspend: refusal(
    409,
    'Only an active account can be suspended',
    'Chỉ có thể tạm khóa tài khoản đang hoạt động',
  ),
  cannot_restore: refusal(
    409,
    'Only a suspended account can be restored',
    'Chỉ có thể mở lại tài khoản đang bị tạm khóa',
  ),
  last_admin: refusal(
    409,
    'The last admin cannot be removed',
    'Không thể xóa quản trị viên cuối cùng',
  ),
};
