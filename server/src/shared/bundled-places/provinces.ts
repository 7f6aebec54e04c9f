/** The 34 provinces by their national code: the name, then its larger cities. */
// prettier-ignore
export const PROVINCES: Record<string, readonly [name: string, ...cities: string[]]> = {
  '01': ['Hà Nội', 'Hà Nội'], '04': ['Cao Bằng', 'Cao Bằng'],
  '08': ['Tuyên Quang', 'Tuyên Quang', 'Hà Giang'], '11': ['Điện Biên', 'Điện Biên Phủ'],
  '12': ['Lai Châu', 'Lai Châu'], '14': ['Sơn La', 'Sơn La'],
  '15': ['Lào Cai', 'Lào Cai', 'Yên Bái'], '19': ['Thái Nguyên', 'Thái Nguyên'],
  '20': ['Lạng Sơn', 'Lạng Sơn'], '22': ['Quảng Ninh', 'Hạ Long', 'Móng Cái'],
  '24': ['Bắc Ninh', 'Bắc Ninh', 'Bắc Giang'], '25': ['Phú Thọ', 'Việt Trì', 'Hòa Bình'],
  '31': ['Hải Phòng', 'Hải Phòng', 'Hải Dương'], '33': ['Hưng Yên', 'Hưng Yên', 'Thái Bình'],
  '37': ['Ninh Bình', 'Ninh Bình', 'Nam Định'], '38': ['Thanh Hóa', 'Thanh Hóa'],
  '40': ['Nghệ An', 'Vinh'], '42': ['Hà Tĩnh', 'Hà Tĩnh'],
  '44': ['Quảng Trị', 'Đồng Hới', 'Đông Hà'], '46': ['Huế', 'Huế'],
  '48': ['Đà Nẵng', 'Đà Nẵng', 'Hội An', 'Tam Kỳ'], '51': ['Quảng Ngãi', 'Quảng Ngãi', 'Kon Tum'],
  '52': ['Gia Lai', 'Quy Nhơn', 'Pleiku'], '56': ['Khánh Hòa', 'Nha Trang'],
  '66': ['Đắk Lắk', 'Buôn Ma Thuột', 'Tuy Hòa'], '68': ['Lâm Đồng', 'Đà Lạt', 'Phan Thiết'],
  '75': ['Đồng Nai', 'Biên Hòa'], '79': ['TP. Hồ Chí Minh', 'TP. Hồ Chí Minh', 'Vũng Tàu'],
  '80': ['Tây Ninh', 'Tây Ninh', 'Tân An'], '82': ['Đồng Tháp', 'Mỹ Tho', 'Cao Lãnh'],
  '86': ['Vĩnh Long', 'Vĩnh Long', 'Bến Tre', 'Trà Vinh'],
  '91': ['An Giang', 'Rạch Giá', 'Long Xuyên', 'Phú Quốc'],
  '92': ['Cần Thơ', 'Cần Thơ', 'Sóc Trăng'], '96': ['Cà Mau', 'Cà Mau', 'Bạc Liêu'],
};
