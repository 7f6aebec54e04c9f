import { refusal } from './sentence';

export const GENERAL_REFUSALS = {
  invalid_input: refusal(400, '{cause}', '{cause}'),
  malformed_request: refusal(400, 'The request could not be read', 'Không đọc được yêu cầu'),
  signed_out: refusal(401, 'Sign in to continue', 'Vui lòng đăng nhập để tiếp tục'),
  not_for_role: refusal(
    403,
    'This is not available for your role',
    'Vai trò của bạn không dùng được chức năng này',
  ),
  not_found: refusal(404, 'Not found', 'Không tìm thấy'),
  id_reused: refusal(
    409,
    'This id was already used for something else',
    'Mã này đã được dùng cho một yêu cầu khác',
  ),
  too_large: refusal(413, 'The request is too large', 'Yêu cầu có dung lượng quá lớn'),
  too_many_requests: refusal(
    429,
    'Too many requests. Try again in {seconds} s',
    'Bạn thao tác quá nhanh. Vui lòng thử lại sau {seconds} giây',
  ),
  server_error: refusal(
    500,
    'Something went wrong on our side. Try again',
    'Hệ thống gặp sự cố. Vui lòng thử lại',
  ),
  unavailable: refusal(
    503,
    'The service is unavailable. Try again shortly',
    'Dịch vụ đang gián đoạn. Vui lòng thử lại sau ít phút',
  ),
};
