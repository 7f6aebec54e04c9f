import { defineStrings } from '../../shared/i18n';

export const useStrings = defineStrings({
  en: {
    account: 'Account',
    editProfile: 'Edit profile',
    savedPlaces: 'Saved places',
    deletion: 'Delete my account',
    deletionPending: 'Deletion requested',
    deletionPendingHint: 'See the request, or take it back',
    suspended: 'Your account is suspended: {reason}',
    signOut: 'Sign out',
    signOutTitle: 'Sign out of this phone?',
    signOutMessage: 'What is stored on this phone is removed. Your account stays as it is.',
    credits:
      'Map and address data © OpenStreetMap contributors (ODbL). Town names from GeoNames (CC BY 4.0).',

    noPlaces: 'No saved places',
    noPlacesHint: 'Save home or work, and book a trip there in three taps.',
    addPlace: 'Add a place',
    namePlace: 'Name this place',
    placeName: 'Name',
    home: 'Home',
    work: 'Work',
    rename: 'Rename {name}',
    remove: 'Remove {name}',
    removeTitle: 'Remove {name}?',
  },
  vi: {
    account: 'Tài khoản',
    editProfile: 'Sửa hồ sơ',
    savedPlaces: 'Địa điểm đã lưu',
    deletion: 'Xóa tài khoản',
    deletionPending: 'Đã yêu cầu xóa tài khoản',
    deletionPendingHint: 'Xem hoặc rút lại yêu cầu',
    suspended: 'Tài khoản của bạn đang bị tạm khóa: {reason}',
    signOut: 'Đăng xuất',
    signOutTitle: 'Đăng xuất khỏi máy này?',
    signOutMessage: 'Dữ liệu lưu trên máy này sẽ bị xóa. Tài khoản của bạn vẫn giữ nguyên.',
    credits:
      'Dữ liệu bản đồ và địa chỉ © những người đóng góp OpenStreetMap (ODbL). Địa danh từ GeoNames (CC BY 4.0).',

    noPlaces: 'Chưa lưu địa điểm nào',
    noPlacesHint: 'Lưu nhà hoặc công ty để đặt xe chỉ với ba lần chạm.',
    addPlace: 'Thêm địa điểm',
    namePlace: 'Đặt tên địa điểm',
    placeName: 'Tên',
    home: 'Nhà',
    work: 'Công ty',
    rename: 'Đổi tên {name}',
    remove: 'Xóa {name}',
    removeTitle: 'Xóa {name}?',
  },
});
