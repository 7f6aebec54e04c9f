import { sentence } from './sentence';

export const FIELD_MESSAGES = {
  required: sentence('This is required', 'Vui lòng điền mục này'),
  invalid: sentence('This is not a valid value', 'Giá trị không hợp lệ'),
  too_long: sentence('Use at most {n} characters', 'Tối đa {n} ký tự'),
  at_least: sentence('Must be at least {n}', 'Tối thiểu là {n}'),
  at_most: sentence('Must be at most {n}', 'Tối đa là {n}'),
  not_whole: sentence('Enter a whole number', 'Vui lòng nhập số nguyên'),
  phone_invalid: sentence(
    'Enter a Vietnamese mobile number, such as 0912 345 678',
    'Vui lòng nhập số di động Việt Nam, ví dụ 0912 345 678',
  ),
  code_format: sentence('Enter the 6 digits of the code', 'Vui lòng nhập đủ 6 chữ số của mã'),
  amount_unreadable: sentence(
    'Enter whole dong, such as 50,000',
    'Vui lòng nhập số tiền chẵn đồng, ví dụ 50.000',
  ),
  time_invalid: sentence('Enter a time, such as 08:30', 'Vui lòng nhập giờ, ví dụ 08:30'),
  weight_invalid: sentence(
    'Enter a weight from 0.1 to 30 kg',
    'Vui lòng nhập cân nặng từ 0,1 đến 30 kg',
  ),
  reference_invalid: sentence(
    'A reference needs letters or digits',
    'Nội dung chuyển khoản cần có chữ hoặc số',
  ),
  account_number_invalid: sentence(
    'An account number has 4 to 25 digits or letters',
    'Số tài khoản gồm 4 đến 25 chữ số hoặc chữ cái',
  ),
  services_required: sentence('Choose at least one service', 'Vui lòng chọn ít nhất một dịch vụ'),
  services_not_for_role: sentence(
    'This role cannot offer one of these services',
    'Vai trò này không cung cấp được dịch vụ đã chọn',
  ),
  photo_required: sentence('Add a photo of your document', 'Vui lòng thêm ảnh giấy tờ'),
  cart_empty: sentence('The cart is empty', 'Giỏ hàng đang trống'),
  item_repeated: sentence('List each item once', 'Mỗi món chỉ được liệt kê một lần'),
  parcel_needs_car: sentence('A large parcel needs a car', 'Kiện hàng lớn cần giao bằng ô tô'),
  stars_required: sentence('Choose 1 to 5 stars', 'Vui lòng chọn từ 1 đến 5 sao'),
};
